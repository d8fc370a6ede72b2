import {
  formatMoney,
  toSingaporeDate,
  type LoanState,
  type Transaction,
} from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, Text } from '../../ui';
import { describeFeeCancellation } from '../utils/describeFeeCancellation';

const STATUS_TONES = {
  paid: 'success',
  partial: 'warning',
  unpaid: 'danger',
  cancelled: 'neutral',
} as const;

interface FeeRowProps {
  fee: Transaction;
  state: LoanState;
}

function getFeeStatus({ fee, state }: FeeRowProps): keyof typeof STATUS_TONES {
  if (fee.status === 'failed') {
    return 'cancelled';
  }
  const paidAmount = state.fees.find(
    ({ seq }) => seq === fee.instalmentSeq
  )?.paidAmount;
  if (!paidAmount) {
    return 'unpaid';
  }
  return paidAmount < fee.amount ? 'partial' : 'paid';
}

export function FeeRow({ fee, state }: FeeRowProps): JSX.Element {
  const { t } = useTranslation();
  const status = getFeeStatus({ fee, state });
  const isCancelled = status === 'cancelled';
  const detail = t('loans.fees.detail', {
    date: toSingaporeDate(fee.createdAt),
    seq: fee.instalmentSeq,
  });
  return (
    <ListRow
      title={t(`loans.fees.kind.${fee.feeKind ?? 'late'}`)}
      subtitle={
        isCancelled ? `${detail}\n${describeFeeCancellation(fee)}` : detail
      }
      trailing={
        <>
          <Text isBold isVoid={isCancelled}>
            {formatMoney(fee.amount)}
          </Text>
          <Pill
            label={t(`loans.fees.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </>
      }
    />
  );
}
