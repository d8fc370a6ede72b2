import type { LoanState, PaymentPreview } from '@lunas/core';
import { t } from '../../../locales/i18n';
import { joinSentences } from '../../../utils';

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

export function describeEffect({
  stateAfter,
  monthsSaved,
  interestSaved,
}: PaymentPreview): string {
  const amount = interestSaved;
  if (stateAfter.status === 'settled') {
    return amount > 0
      ? t('pay.effect.settlesAndSaves', { amount })
      : t('pay.effect.settles');
  }
  const saving =
    monthsSaved > 0
      ? t('pay.effect.sooner', { count: monthsSaved, amount })
      : amount > 0 && t('pay.effect.saves', { amount });
  return joinSentences(saving, describeNextDue(stateAfter));
}
