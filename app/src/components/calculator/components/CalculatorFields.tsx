import {
  RATE_CAP,
  exceedsRateCap,
  getDefaultRate,
  parseRate,
  type LoanType,
} from '@lunas/core';
import { useState, type JSX } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { RateCapNotice } from '../../schedule';
import { FormTextField } from '../../ui';
import { toRateText, type CalculatorValues } from '../utils/calculatorValues';
import { LoanRequestFields } from './LoanRequestFields';

const CAP_TEXT = toRateText(RATE_CAP);

export function CalculatorFields(): JSX.Element {
  const { t } = useTranslation();
  const form = useForm<CalculatorValues>();
  // What was typed, while the field shows the cap instead.
  const [clampedText, setClampedText] = useState('');

  function clampRateText(text: string): string {
    // Further keys, as in `48.5` or `40%`, continue what was typed and not the cap.
    const typedText =
      clampedText && text.startsWith(CAP_TEXT)
        ? text.replace(CAP_TEXT, clampedText)
        : text;
    const isAboveCap = exceedsRateCap(parseRate(typedText).value ?? 0);
    setClampedText(isAboveCap ? typedText : '');
    return isAboveCap ? CAP_TEXT : typedText;
  }

  function resetRate(loanType: LoanType): void {
    setClampedText('');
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
      <RateCapNotice
        agreedRate={parseRate(clampedText).value ?? 0}
        subject="calculator"
      />
    </>
  );
}
