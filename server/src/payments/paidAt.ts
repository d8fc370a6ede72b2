import { toSingaporeDate, type LoanTerms, type Timestamp } from '@lunas/core';
import type { Context } from '../context';
import { createValidationError } from '../errors';

/** How far the back office's clock may run ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 30_000;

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
  const now = clock();
  if (
    Date.parse(paidAt) > now.getTime() + MAX_CLOCK_SKEW_MS ||
    toSingaporeDate(paidAt) > toSingaporeDate(now)
  ) {
    throw createValidationError({ [fieldName]: 'Must not be in the future' });
  }
}
