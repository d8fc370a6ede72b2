import { getOptionAmount } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason, type LoanWithState } from '../../../hooks';
import { Button } from '../../ui';
import { listFixedOptions } from '../utils/selectors';

interface LoanPayButtonProps {
  loan: LoanWithState;
  isSettlement: boolean;
}

export function LoanPayButton({
  loan,
  isSettlement,
}: LoanPayButtonProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason('pay');
  const { pendingPayment, state } = loan;

  if (pendingPayment) {
    return (
      <Button
        label={t('loans.viewPayment')}
        icon={Clock}
        onPress={() =>
          navigation.navigate('Payment', { transactionId: pendingPayment.id })
        }
      />
    );
  }
  const option = isSettlement ? 'full_settlement' : listFixedOptions(state)[0];
  const amount = getOptionAmount(state, option);
  return (
    <Button
      label={
        isSettlement
          ? t('loans.settleFor', { amount })
          : t('loans.pay', { amount })
      }
      variant="pay"
      disabledReason={offlineReason}
      onPress={() =>
        navigation.navigate('PayLoan', { loanId: loan.id, option })
      }
    />
  );
}
