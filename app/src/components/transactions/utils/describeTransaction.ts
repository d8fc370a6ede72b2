import type { Transaction } from '@lunas/core';
import { t } from '../../../locales/i18n';
import type { PillProps } from '../../ui';

export function describeTransactionType({
  type,
  feeKind,
}: Transaction): string {
  return feeKind
    ? t(`loans.fees.kind.${feeKind}`)
    : t(`transactions.type.${type}`);
}

export function describeTransactionStatus({
  type,
  status,
  failureKind,
}: Transaction): PillProps {
  if (status === 'pending') {
    return { tone: 'warning', label: t('transactions.status.pending') };
  }
  if (status === 'succeeded') {
    return type === 'fee'
      ? { tone: 'warning', label: t('transactions.status.charged') }
      : { tone: 'success', label: t('transactions.status.succeeded') };
  }
  if (type === 'fee' || failureKind === 'cancelled') {
    return { tone: 'neutral', label: t('transactions.status.cancelled') };
  }
  return {
    tone: 'danger',
    label:
      failureKind === 'reversed'
        ? t('transactions.status.reversed')
        : t('transactions.status.failed'),
  };
}
