import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { LoanState } from '../loan/loanState';
import { addCalendarDays, type IsoDate, type Timestamp } from '../units/dates';

const EXPECTED_CONFIRMATION_MINUTES = 10;

/**
 * Returns the last day to send a transfer started on `state.asOf`. Following
 * it never earns a late fee.
 */
export function getPayByDate({ asOf, instalments }: LoanState): IsoDate {
  const isDueToday = instalments.some(
    ({ dueDate, unpaidAmount }) => dueDate === asOf && unpaidAmount > 0
  );
  return isDueToday ? asOf : addCalendarDays(asOf, 1);
}

/** A pending payment shows "Still processing" once this is true. */
export function isConfirmationDelayed(
  startedAt: Timestamp,
  now: Date
): boolean {
  return differenceInMinutes(now, startedAt) >= EXPECTED_CONFIRMATION_MINUTES;
}
