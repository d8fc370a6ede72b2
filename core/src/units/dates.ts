import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

/** A Singapore calendar day, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** An instant in ISO 8601 with an offset. */
export type Timestamp = string;

/** A Singapore time of day, `HH:mm`. */
export type TimeOfDay = string;

const MS_PER_DAY = 86_400_000;

// Singapore has no daylight saving, and time-zone Intl is unreliable on Hermes.
const SINGAPORE_OFFSET_MS = 8 * 3_600_000;

function padToTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

function buildIsoDate(year: number, monthIndex: number, day: number): IsoDate {
  return `${year}-${padToTwoDigits(monthIndex + 1)}-${padToTwoDigits(day)}`;
}

/** Returns a Date whose UTC fields are the time in Singapore at `instant`. */
function shiftToSingapore(instant: Date | Timestamp): Date {
  return new Date(new Date(instant).getTime() + SINGAPORE_OFFSET_MS);
}

export function toSingaporeDate(instant: Date | Timestamp): IsoDate {
  const shifted = shiftToSingapore(instant);
  return buildIsoDate(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate()
  );
}

export function toSingaporeTime(instant: Date | Timestamp): TimeOfDay {
  return shiftToSingapore(instant).toISOString().slice(11, 16);
}

export function toSingaporeInstant(date: IsoDate, time: TimeOfDay): Date {
  return new Date(`${date}T${time}:00+08:00`);
}

/**
 * Returns noon of `date` in the device's time zone, for date-fns and date
 * pickers, which both work in local time. No daylight-saving change moves noon
 * to another day.
 */
export function toLocalNoon(date: IsoDate): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)), 12);
}

/** Returns the calendar day of `localDate` in the device's time zone. */
export function toIsoDate(localDate: Date): IsoDate {
  return buildIsoDate(
    localDate.getFullYear(),
    localDate.getMonth(),
    localDate.getDate()
  );
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalNoon(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 January + 1 is 28 February. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalNoon(date), monthCount));
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}
