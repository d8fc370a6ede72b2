import {
  RATE_CAP,
  exceedsRateCap,
  getDefaultRate,
  parseRate,
  type BasisPoints,
  type LoanType,
} from '@lunas/core';
import { useState, type JSX } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { RateCapNotice } from '../../schedule';
import { FormTextField } from '../../ui';
import { toRateText, type CalculatorValues } from '../utils/calculatorValues';
import { LoanRequestFields } from './LoanRequestFields';

export function CalculatorFields(): JSX.Element {
  const { t } = useTranslation();
  const form = useForm<CalculatorValues>();
  const [rateAboveCap, setRateAboveCap] = useState<BasisPoints>();

  function clampRateText(text: string): string {
    const rate = parseRate(text).value ?? 0;
    setRateAboveCap(exceedsRateCap(rate) ? rate : undefined);
    return exceedsRateCap(rate) ? toRateText(RATE_CAP) : text;
  }

  function resetRate(loanType: LoanType): void {
    setRateAboveCap(undefined);
    form.change('rate', toRateText(getDefaultRate(loanType)));
  }

  return (
    <>
      <LoanRequestFields showsErrorsWhileTyping onLoanTypeChange={resetRate}>
        <FormTextField
          name="rate"
          label={t('calculator.rate')}
          limits={t('calculator.rateLimits', { cap: RATE_CAP })}
          suffix={t('calculator.rateSuffix')}
          inputMode="decimal"
          selectTextOnFocus
          showsErrorWhileTyping
          formatText={clampRateText}
        />
      </LoanRequestFields>
      {rateAboveCap !== undefined && (
        <RateCapNotice agreedRate={rateAboveCap} subject="calculator" />
      )}
    </>
  );
}
