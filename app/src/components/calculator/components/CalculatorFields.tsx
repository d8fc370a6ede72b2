import {
  RATE_CAP,
  exceedsRateCap,
  getDefaultRate,
  parseRate,
  type BasisPoints,
} from '@lunas/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { RateCapNotice } from '../../schedule';
import { TextField, useFormField } from '../../ui';
import { toRateText } from '../utils/calculatorValues';
import { LoanRequestFields } from './LoanRequestFields';

export function CalculatorFields(): JSX.Element {
  const { t } = useTranslation();
  const { onChange, ...rateField } = useFormField('rate', true);
  const [typedRate, setTypedRate] = useState<BasisPoints>(0);

  function changeRate(text: string): void {
    const rate = parseRate(text).value ?? 0;
    setTypedRate(rate);
    onChange(exceedsRateCap(rate) ? toRateText(RATE_CAP) : text);
  }

  return (
    <>
      <LoanRequestFields
        showsErrorsWhileTyping
        onLoanTypeChange={(loanType) =>
          changeRate(toRateText(getDefaultRate(loanType)))
        }
      >
        <TextField
          {...rateField}
          label={t('calculator.rate')}
          limits={t('calculator.rateLimits', { cap: RATE_CAP })}
          suffix={t('calculator.rateSuffix')}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={changeRate}
        />
      </LoanRequestFields>
      <RateCapNotice agreedRate={typedRate} subject="calculator" />
    </>
  );
}
