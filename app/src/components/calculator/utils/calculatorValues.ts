import {
  getDefaultRate,
  parseRate,
  type BasisPoints,
  type PricedTerms,
} from '@lunas/core';
import type { ValidationErrors } from 'final-form';
import { t } from '../../../locales/i18n';
import type { LoanRequestValues } from '../../../stores/draftStore';
import { parseLoanRequest, validateLoanRequest } from './loanRequest';

export interface CalculatorValues extends LoanRequestValues {
  rate: string;
}

export function toRateText(rate: BasisPoints): string {
  return String(rate / 100);
}

export const INITIAL_VALUES: CalculatorValues = {
  loanType: 'personal',
  amount: '5,000',
  tenure: '12',
  tenureUnit: 'month',
  rate: toRateText(getDefaultRate('personal')),
};

export function validateCalculatorValues(
  values: CalculatorValues
): ValidationErrors {
  return {
    ...validateLoanRequest(values),
    rate: parseRate(values.rate).error && t('calculator.errors.rate'),
  };
}

/** Returns undefined while any field is invalid. */
export function parseTerms(values: CalculatorValues): PricedTerms | undefined {
  const request = parseLoanRequest(values);
  const rate = parseRate(values.rate);
  return request && !rate.error
    ? {
        ...request,
        principal: request.amount,
        annualRate: rate.value,
        lateFee: 0,
      }
    : undefined;
}
