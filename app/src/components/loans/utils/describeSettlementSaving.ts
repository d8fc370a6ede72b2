import type { Cents } from '@lunas/core';
import { t } from '../../../locales/i18n';
import type { PillProps } from '../../ui';

export function describeSettlementSaving(saving: Cents): PillProps {
  if (saving === 0) {
    return { tone: 'neutral', label: t('loans.quote.same') };
  }
  return saving > 0
    ? { tone: 'success', label: t('loans.quote.saves', { amount: saving }) }
    : { tone: 'warning', label: t('loans.quote.costs', { amount: -saving }) };
}
