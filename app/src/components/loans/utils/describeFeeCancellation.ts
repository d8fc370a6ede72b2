import type { Transaction } from '@lunas/core';
import { t } from '../../../locales/i18n';

export function describeFeeCancellation({
  failureKind,
  reason,
}: Transaction): string {
  return failureKind === 'waived'
    ? t('loans.fees.waived', { reason })
    : t('loans.fees.superseded');
}
