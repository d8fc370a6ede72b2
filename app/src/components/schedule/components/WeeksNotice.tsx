import { countInstalments, isShorterThanMonth, type Tenure } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

interface WeeksNoticeProps {
  terms: Tenure;
}

/** Says when a tenure in weeks is repaid in whole months. */
export function WeeksNotice({ terms }: WeeksNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  if (terms.tenureUnit === 'month' || isShorterThanMonth(terms)) {
    return null;
  }
  return (
    <Notice
      message={t('schedule.weeksAsMonths', {
        weeks: terms.tenure,
        count: countInstalments(terms),
      })}
    />
  );
}
