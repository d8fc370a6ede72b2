// Moneylenders Rules 2009, rules 12(1) and 12A. Business loans are exempt.
import { estimateLoan } from '../schedule/estimate';
import type { Cents } from '../units/money';
import type { LoanType, PricedTerms } from './types';

export const MAX_LATE_FEE: Cents = 60_00;

export type CeilingViolation =
  'late_fee_above_ceiling' | 'interest_above_principal';

function hasLegalCeilings(loanType: LoanType): boolean {
  return loanType !== 'business';
}

/** Returns the ceiling that forbids offering `terms`, if there is one. */
export function findCeilingViolation(
  terms: PricedTerms
): CeilingViolation | undefined {
  if (!hasLegalCeilings(terms.loanType)) {
    return undefined;
  }
  if (terms.lateFee > MAX_LATE_FEE) {
    return 'late_fee_above_ceiling';
  }
  return estimateLoan(terms).totalInterest > terms.principal
    ? 'interest_above_principal'
    : undefined;
}

/** Returns the most that all of a loan's fees may add up to. */
export function getFeeCeiling(
  terms: PricedTerms,
  scheduledInterest: Cents
): Cents {
  return hasLegalCeilings(terms.loanType)
    ? Math.max(0, terms.principal - scheduledInterest)
    : Infinity;
}
