import {
  TYPICAL_RATES,
  formatRate,
  getTenureRange,
  isTenureUnitAllowed,
  type LoanType,
} from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { describeTenure } from '../../../utils';
import { LOAN_ICONS } from '../../loans';
import { ListRow, Text } from '../../ui';

interface LoanTypeRowProps {
  loanType: LoanType;
}

export function LoanTypeRow({ loanType }: LoanTypeRowProps): JSX.Element {
  const { t } = useTranslation();
  const rates = TYPICAL_RATES[loanType];
  const months = getTenureRange(loanType, 'month');
  const tenureRange = isTenureUnitAllowed(loanType, 'week')
    ? t('terms.paydayTenureRange', {
        minWeeks: describeTenure({
          tenure: getTenureRange(loanType, 'week').min,
          tenureUnit: 'week',
        }),
        maxMonths: months.max,
      })
    : t('terms.tenureRange', { ...months });

  return (
    <ListRow
      icon={LOAN_ICONS[loanType]}
      title={t(`common.loanType.${loanType}`)}
      subtitle={tenureRange}
      trailing={
        <>
          <Text isBold>
            {rates.min === rates.max
              ? formatRate(rates.max)
              : t('terms.rateRange', { ...rates })}
          </Text>
          <Text variant="caption" color="muted">
            {t('terms.usualRate')}
          </Text>
        </>
      }
    />
  );
}
