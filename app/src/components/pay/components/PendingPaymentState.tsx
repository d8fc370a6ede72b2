import type { Transaction } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';

interface PendingPaymentStateProps {
  payment: Transaction;
}

export function PendingPaymentState({
  payment,
}: PendingPaymentStateProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Clock}
      tone="warning"
      title={t('pay.pendingTitle')}
      message={t('pay.pendingMessage', { amount: payment.amount })}
    >
      <Button
        label={t('loans.viewPayment')}
        onPress={() =>
          navigation.navigate('Payment', { transactionId: payment.id })
        }
      />
    </EmptyState>
  );
}
