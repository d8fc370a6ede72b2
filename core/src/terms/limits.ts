import type { BasisPoints, Cents } from '../units/money';
import type { LoanType, Tenure, TenureUnit } from './types';

export interface Range {
  min: number;
  max: number;
}

export const MIN_LOAN_AMOUNT: Cents = 500_00;
export const MAX_LOAN_AMOUNT: Cents = 200_000_00;
export const LOAN_AMOUNT_STEP: Cents = 100_00;

export const DEFAULT_EARLY_FEE_FREE_DAYS = 90;

const TENURE_MONTHS: Record<LoanType, Range> = {
  personal: { min: 3, max: 60 },
  business: { min: 3, max: 120 },
  foreigner: { min: 3, max: 36 },
  payday: { min: 1, max: 6 },
};

const PAYDAY_TENURE_WEEKS: Range = { min: 1, max: 26 };

/** The advertised annual rates. They are guidance, not limits. */
export const TYPICAL_RATES: Record<LoanType, Range> = {
  personal: { min: 10_50, max: 24_00 },
  business: { min: 6_00, max: 30_00 },
  foreigner: { min: 10_00, max: 30_00 },
  payday: { min: 36_00, max: 36_00 },
};

export function getDefaultRate(loanType: LoanType): BasisPoints {
  const { min, max } = TYPICAL_RATES[loanType];
  return (min + max) / 2;
}

export function isTenureUnitAllowed(
  loanType: LoanType,
  unit: TenureUnit
): boolean {
  return unit === 'month' || loanType === 'payday';
}

export function getTenureRange(loanType: LoanType, unit: TenureUnit): Range {
  return unit === 'week' ? PAYDAY_TENURE_WEEKS : TENURE_MONTHS[loanType];
}

export function isTenureAllowed(
  loanType: LoanType,
  { tenure, tenureUnit }: Tenure
): boolean {
  const { min, max } = getTenureRange(loanType, tenureUnit);
  return (
    isTenureUnitAllowed(loanType, tenureUnit) && tenure >= min && tenure <= max
  );
}

export type LoanAmountError = 'amount_out_of_range' | 'amount_not_in_steps';

export function validateLoanAmount(amount: Cents): LoanAmountError | undefined {
  if (amount < MIN_LOAN_AMOUNT || amount > MAX_LOAN_AMOUNT) {
    return 'amount_out_of_range';
  }
  return amount % LOAN_AMOUNT_STEP === 0 ? undefined : 'amount_not_in_steps';
}
