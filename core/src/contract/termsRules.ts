import * as z from 'zod';
import { MAX_LATE_FEE, findCeilingViolation } from '../terms/legalCeilings';
import {
  DEFAULT_EARLY_FEE_FREE_DAYS,
  LOAN_AMOUNT_STEP,
  MAX_LOAN_AMOUNT,
  MIN_LOAN_AMOUNT,
  getTenureRange,
  isTenureAllowed,
  isTenureUnitAllowed,
  validateLoanAmount,
} from '../terms/limits';
import {
  TENURE_UNITS,
  type LoanType,
  type PricedTerms,
  type Tenure,
} from '../terms/types';
import { formatCompactMoney } from '../text/format';
import { feeRateSchema, moneySchema, rateSchema } from './primitives';

export type FieldErrors = Record<string, string>;

export const loanAmountSchema = moneySchema.refine(
  (amount) => validateLoanAmount(amount) === undefined,
  `Must be ${formatCompactMoney(MIN_LOAN_AMOUNT)} to ${formatCompactMoney(MAX_LOAN_AMOUNT)} in steps of ${formatCompactMoney(LOAN_AMOUNT_STEP)}`
);

export const tenureShape = {
  tenure: z.int().min(1),
  tenureUnit: z.enum(TENURE_UNITS),
};

/** The pricing that the back office sets on an offer or a loan. */
export const pricingShape = {
  annualRate: rateSchema,
  lateFee: moneySchema,
  earlyFeePct: feeRateSchema.default(0),
  earlyFeeFreeDays: z
    .int()
    .min(0)
    .max(3660)
    .default(DEFAULT_EARLY_FEE_FREE_DAYS),
};

/** Returns the `fields` of a 422 for a tenure that `loanType` does not allow. */
export function validateTenure(
  terms: Tenure & { loanType: LoanType }
): FieldErrors | undefined {
  const { loanType, tenureUnit } = terms;
  if (!isTenureUnitAllowed(loanType, tenureUnit)) {
    return { tenureUnit: `Must be month for a ${loanType} loan` };
  }
  if (!isTenureAllowed(loanType, terms)) {
    const { min, max } = getTenureRange(loanType, tenureUnit);
    return {
      tenure: `Must be ${min} to ${max} ${tenureUnit}s for a ${loanType} loan`,
    };
  }
  return undefined;
}

/** Returns the `fields` of a 422 for terms that cannot be offered or lent. */
export function validateTerms(terms: PricedTerms): FieldErrors | undefined {
  const tenureErrors = validateTenure(terms);
  if (tenureErrors) {
    return tenureErrors;
  }
  switch (findCeilingViolation(terms)) {
    case 'late_fee_above_ceiling':
      return {
        lateFee: `The late fee must be at most ${formatCompactMoney(MAX_LATE_FEE)} (Moneylenders Rules 2009, rule 12(1))`,
      };
    case 'interest_above_principal':
      return {
        tenure:
          'Scheduled interest must not exceed the principal (Moneylenders Rules 2009, rule 12A); lower tenure or annualRate',
      };
    case undefined:
      return undefined;
  }
}
