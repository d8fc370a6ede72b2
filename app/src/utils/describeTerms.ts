import {
  countDaysBetween,
  type BasisPoints,
  type IsoDate,
  type Tenure,
} from '@lunas/core';
import { t } from '../locales/i18n';

/** `24 months`, `1 week` */
export function describeTenure({ tenure, tenureUnit }: Tenure): string {
  return t(`common.tenure.${tenureUnit}`, { count: tenure });
}

/** `today`, `in 16 days`, `3 days ago` */
export function describeRelativeDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) {
    return t('common.today');
  }
  return dayCount > 0
    ? t('common.inDays', { count: dayCount })
    : t('common.daysAgo', { count: -dayCount });
}

/** `1.4375% a month`, or `10% a year ÷ 12` where the decimal would not terminate. */
export function describeMonthlyRate(annualRate: BasisPoints): string {
  return annualRate % 3 === 0
    ? t('common.monthlyRate.exact', { percent: annualRate / 1200 })
    : t('common.monthlyRate.fraction', { rate: annualRate });
}
