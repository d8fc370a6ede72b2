import { toSingaporeDate, type LoanTerms, type Timestamp } from '@lunas/core';
import type { Context } from '../context';
import { createValidationError } from '../errors';

/** Throws a 422 on `fieldName` unless `paidAt` is between the loan's start and now. */
export function assertValidPaidAt(
  { clock }: Context,
  { startDate }: LoanTerms,
  paidAt: Timestamp,
  fieldName = 'paidAt'
): void {
  if (toSingaporeDate(paidAt) < startDate) {
    throw createValidationError({
      [fieldName]: `Must not be before the loan's startDate, ${startDate}`,
    });
  }
  if (new Date(paidAt) > clock()) {
    throw createValidationError({ [fieldName]: 'Must not be in the future' });
  }
}
