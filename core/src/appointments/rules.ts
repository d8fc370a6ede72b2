import { subHours } from 'date-fns/subHours';
import { addCalendarDays, type IsoDate, type Timestamp } from '../units/dates';

export const APPOINTMENT_DURATION_MINUTES = 30;
export const CHANGE_CUTOFF_HOURS = 2;
const BOOKING_WINDOW_DAYS = 60;

/** Returns the last instant at which an appointment can be cancelled or moved. */
export function getChangeDeadline(startAt: Date | Timestamp): Date {
  return subHours(startAt, CHANGE_CUTOFF_HOURS);
}

export function canChangeAppointment(
  startAt: Date | Timestamp,
  now: Date
): boolean {
  return now <= getChangeDeadline(startAt);
}

export function getLastBookableDate(today: IsoDate): IsoDate {
  return addCalendarDays(today, BOOKING_WINDOW_DAYS);
}
