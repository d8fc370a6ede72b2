import type { Transaction } from '@lunas/core';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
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
import { QueryFallback, Screen } from '../ui';
import { CompromisedDeviceState } from './components/CompromisedDeviceState';
import { LoanSelector } from './components/LoanSelector';
import { NothingToPayState } from './components/NothingToPayState';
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
  const loan = loans.find(({ id }) => id === loanId);
  // The default is stored, so that new data never changes the loan being paid.
  if (loanId === undefined && loans[0]) {
    setLoanId(loans[0].id);
  }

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
          <NothingToPayState
            hasOtherLoans={loans.length > 0}
            onPayOtherLoan={() => setLoanId(undefined)}
          />
        ) : (
          <QueryFallback query={loansQuery} />
        )}
      </Screen>
    );
  }
  return (
    <PaymentForm
      // The form resets for another loan and after each payment.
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
