import type { IsoDate } from '../units/dates';
import type { BasisPoints, Cents } from '../units/money';

export const LOAN_TYPES = [
  'personal',
  'business',
  'foreigner',
  'payday',
] as const;
export type LoanType = (typeof LOAN_TYPES)[number];

export const TENURE_UNITS = ['month', 'week'] as const;
export type TenureUnit = (typeof TENURE_UNITS)[number];

export interface Tenure {
  tenure: number;
  tenureUnit: TenureUnit;
}

/** The terms that determine the instalment amounts. */
export interface ScheduleTerms extends Tenure {
  principal: Cents;
  /** May exceed the cap: every computation applies the cap itself. */
  annualRate: BasisPoints;
}

export interface PricedTerms extends ScheduleTerms {
  loanType: LoanType;
  lateFee: Cents;
}

export interface LoanTerms extends PricedTerms {
  startDate: IsoDate;
  earlyFeePct: BasisPoints;
  earlyFeeFreeDays: number;
}
