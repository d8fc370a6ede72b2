import type { Transaction } from '@lunas/core';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoans } from '../../hooks';
import type {
  StackNavigation,
  StackParamList,
  TabParamList,
} from '../../navigation/types';
import { useServices } from '../../runtime';
import { listPayableLoans } from '../loans';
import { EmptyState, QueryFallback, Screen } from '../ui';
import { CompromisedDeviceState } from './components/CompromisedDeviceState';
import { LoanSelector } from './components/LoanSelector';
import { PaymentForm } from './components/PaymentForm';

type PayRoute =
  RouteProp<TabParamList, 'Pay'> | RouteProp<StackParamList, 'PayLoan'>;

/** Serves both the Pay tab and the screen that a loan's Pay button opens. */
export function PayScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { name, params } = useRoute<PayRoute>();
  const { device } = useServices();
  const loansQuery = useLoans();
  const [loanId, setLoanId] = useState(params?.loanId);
  const [lastPaymentId, setLastPaymentId] = useState<string>();

  const isTab = name === 'Pay';
  const loans = listPayableLoans(loansQuery.data ?? []);
  const loan = loans.find(({ id }) => id === loanId) ?? loans[0];

  function showPayment({ id }: Transaction): void {
    setLastPaymentId(id);
    if (isTab) {
      navigation.navigate('Payment', { transactionId: id });
    } else {
      navigation.replace('Payment', { transactionId: id });
    }
  }

  if (device.isCompromised) {
    return (
      <Screen title={t('pay.title')} isTab={isTab}>
        <CompromisedDeviceState loans={loans} />
      </Screen>
    );
  }
  if (!loan) {
    return (
      <Screen title={t('pay.title')} isTab={isTab} isRefreshable>
        {loansQuery.data ? (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('pay.empty.title')}
            message={t('pay.empty.message')}
          />
        ) : (
          <QueryFallback query={loansQuery} />
        )}
      </Screen>
    );
  }
  return (
    <PaymentForm
      // The form starts afresh for another loan and after each payment.
      key={`${loan.id}:${lastPaymentId}`}
      loan={loan}
      initialOption={loan.id === params?.loanId ? params.option : undefined}
      isTab={isTab}
      loanSelector={
        <LoanSelector loans={loans} loan={loan} onSelect={setLoanId} />
      }
      onStarted={showPayment}
    />
  );
}
