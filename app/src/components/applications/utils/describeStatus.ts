import type { ApplicationStatus } from '@lunas/core';
import { t } from '../../../locales/i18n';
import type { Tone } from '../../../theme';
import type { PillProps } from '../../ui';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'accent',
  under_review: 'accent',
  offered: 'warning',
  accepted: 'success',
  declined_by_user: 'neutral',
  rejected: 'danger',
  disbursed: 'success',
  withdrawn: 'neutral',
};

export function describeStatus(status: ApplicationStatus): PillProps {
  return {
    tone: STATUS_TONES[status],
    label: t(`applications.status.${status}`),
  };
}
