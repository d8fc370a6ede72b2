import type { LoanState, PaymentPreview } from '@lunas/core';
import { t } from '../../../locales/i18n';
import { describeSettlementSaving } from '../../loans';

/** Says what is due next once a payment is made; nothing when it settles the loan. */
export function describeNextDue({
  status,
  quote,
  nextInstalment,
  overdueTotal,
  endedOn,
}: LoanState): string | undefined {
  if (!nextInstalment) {
    return undefined;
  }
  if (endedOn) {
    return t('pay.effect.feeLeft', { amount: quote.total });
  }
  if (status === 'closed') {
    return t('pay.effect.stillOwed', { amount: quote.total });
  }
  return overdueTotal > 0
    ? t('pay.effect.stillOverdue', { amount: overdueTotal })
    : t('pay.effect.next', {
        amount: nextInstalment.unpaidAmount,
        date: nextInstalment.dueDate,
      });
}

export function describeSaving({
  stateAfter,
  monthsSaved,
  netSaving: amount,
}: PaymentPreview): string | undefined {
  if (amount === 0 || stateAfter.closedOn) {
    return undefined;
  }
  if (stateAfter.endedOn) {
    return describeSettlementSaving(amount).label;
  }
  return monthsSaved > 0
    ? t('pay.effect.sooner', { count: monthsSaved, amount })
    : t('pay.effect.saves', { amount });
}
