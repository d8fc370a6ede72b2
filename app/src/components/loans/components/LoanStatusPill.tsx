import type { LoanStatus } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import { Pill } from '../../ui';

const STATUS_TONES: Record<LoanStatus, Tone> = {
  active: 'success',
  overdue: 'danger',
  settled: 'accent',
  closed: 'neutral',
};

interface LoanStatusPillProps {
  status: LoanStatus;
}

export function LoanStatusPill({ status }: LoanStatusPillProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Pill label={t(`loans.status.${status}`)} tone={STATUS_TONES[status]} />
  );
}
