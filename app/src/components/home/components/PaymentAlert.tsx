import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan } from '../../../hooks';
import { joinDetails } from '../../../utils';
import { useTransaction } from '../../transactions';
import { AlertCard } from '../../ui';

const APPEARANCES = {
  pending: { icon: Clock, tone: 'warning' },
  succeeded: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'danger' },
} as const;

interface PaymentAlertProps {
  paymentId: string;
}

/** Home is always mounted, so this also keeps a pending payment polled on every screen. */
export function PaymentAlert({
  paymentId,
}: PaymentAlertProps): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payment = useTransaction(paymentId).data;
  const loan = useLoan(payment?.loanId);
  if (!payment) {
    return null;
  }
  return (
    <AlertCard
      {...APPEARANCES[payment.status]}
      title={t(`home.payment.${payment.status}`, { amount: payment.amount })}
      subtitle={joinDetails(
        loan && t(`common.loanName.${loan.loanType}`),
        t(`transactions.method.${payment.method}`)
      )}
      actionLabel={t('home.view')}
      onPress={() =>
        navigation.navigate('Payment', { transactionId: paymentId })
      }
    />
  );
}
