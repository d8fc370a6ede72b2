import { CHANGE_CUTOFF_HOURS } from '@lunas/core';
import { useTranslation } from 'react-i18next';
import { useLender } from '../../../hooks';
import { joinSentences } from '../../../utils';

export function useTooLateMessage(): string {
  const { t } = useTranslation();
  const phone = useLender().data?.phone;
  return joinSentences(
    t('appointments.tooLate.message', { hours: CHANGE_CUTOFF_HOURS }),
    phone && t('appointments.tooLate.call', { phone })
  );
}
