import type { JSX } from 'react';
import { t } from '../../../locales/i18n';
import { hasErrorCode, isOutcomeUnknown } from '../../../services/ApiError';
import { ErrorMessage } from '../../ui';

interface RefusalNoticeProps {
  error: Error | null;
}

function describeRefusal(error: Error): string {
  if (hasErrorCode(error, 'amount_changed')) {
    return t('pay.refused.amountChanged');
  }
  return hasErrorCode(error, 'payment_pending')
    ? t('pay.refused.pending')
    : t('pay.refused.other');
}

/** Shown only when it is certain that no money moved. */
export function RefusalNotice({ error }: RefusalNoticeProps): JSX.Element {
  const message =
    error && !isOutcomeUnknown(error) ? describeRefusal(error) : undefined;
  return <ErrorMessage message={message} />;
}
