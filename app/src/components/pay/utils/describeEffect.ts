import type { LoanState, PaymentPreview } from '@lunas/core';
import { t } from '../../../locales/i18n';

/** Says what is due next once a payment is made; nothing when it settles the loan. */
export function describeNextDue({
  nextInstalment,
  overdueTotal,
  endedOn,
}: LoanState): string | undefined {
  if (!nextInstalment) {
    return undefined;
  }
  if (overdueTotal > 0) {
    return t('pay.effect.stillOverdue', { amount: overdueTotal });
  }
  const values = {
    amount: nextInstalment.unpaidAmount,
    date: nextInstalment.dueDate,
  };
  return endedOn
    ? t('pay.effect.feeLeft', values)
    : t('pay.effect.next', values);
}

export function describeSaving({
  stateAfter,
  monthsSaved,
  interestSaved: amount,
}: PaymentPreview): string | undefined {
  if (monthsSaved > 0 && !stateAfter.endedOn) {
    return t('pay.effect.sooner', { count: monthsSaved, amount });
  }
  return amount > 0 ? t('pay.effect.saves', { amount }) : undefined;
}
