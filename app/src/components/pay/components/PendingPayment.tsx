import { isConfirmationDelayed, type Transaction } from '@lunas/core';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks';
import { TransactionFacts } from '../../transactions';
import { PendingTransfer } from './PendingTransfer';
import { ResultCard } from './ResultCard';

const CLOCK_INTERVAL_MS = 5_000;

interface PendingPaymentProps {
  payment: Transaction;
}

export function PendingPayment({ payment }: PendingPaymentProps): JSX.Element {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  if (payment.instructions) {
    return (
      <PendingTransfer
        payment={payment}
        instructions={payment.instructions}
        now={now}
      />
    );
  }
  const stage = isConfirmationDelayed(payment.createdAt, now)
    ? 'delayed'
    : 'pending';
  return (
    <>
      <ResultCard
        icon={Clock}
        tone="warning"
        title={t(`pay.result.${stage}`)}
        amount={payment.amount}
        message={t(`pay.result.${stage}Message`)}
      />
      <TransactionFacts transaction={payment} />
    </>
  );
}
