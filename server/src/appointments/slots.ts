import {
  APPOINTMENT_DURATION_MINUTES,
  addCalendarDays,
  getIsoWeekday,
  getLastBookableDate,
  toSingaporeDate,
  toSingaporeInstant,
  type DaySlots,
  type IsoDate,
  type OpeningHours,
  type Slot,
  type Timestamp,
} from '@lunas/core';
import { and, gte, lt, ne, type SQL } from 'drizzle-orm';
import { getToday, type Context, type TxContext } from '../context';
import { appointments } from '../db/schema';
import { acquireAdvisoryLock } from '../db/transaction';
import { ApiError, createValidationError } from '../errors';
import { loadOpeningHours } from './openingHours';

const SLOT_MS = APPOINTMENT_DURATION_MINUTES * 60_000;

export function matchAppointmentDate(date: IsoDate): SQL | undefined {
  const dayStart = toSingaporeInstant(date, '00:00');
  const dayEnd = toSingaporeInstant(addCalendarDays(date, 1), '00:00');
  return and(
    gte(appointments.startAt, dayStart.toISOString()),
    lt(appointments.startAt, dayEnd.toISOString())
  );
}

/** Returns the start of each slot of `date`, in epoch milliseconds, ascending. */
function listStartTimes(hours: OpeningHours, date: IsoDate): number[] {
  if (hours.closedDates.includes(date)) {
    return [];
  }
  const intervals = hours.weekly.filter(
    ({ weekday }) => weekday === getIsoWeekday(date)
  );
  const startTimes = new Set<number>();
  for (const { opens, closes } of intervals) {
    const opensMs = toSingaporeInstant(date, opens).getTime();
    const closesMs = toSingaporeInstant(date, closes).getTime();
    for (let time = opensMs; time + SLOT_MS <= closesMs; time += SLOT_MS) {
      startTimes.add(time);
    }
  }
  return [...startTimes].sort((left, right) => left - right);
}

async function listSlots(
  context: Context,
  hours: OpeningHours,
  date: IsoDate
): Promise<Slot[]> {
  const today = getToday(context);
  const startTimes = listStartTimes(hours, date);
  if (
    date < today ||
    date > getLastBookableDate(today) ||
    startTimes.length === 0
  ) {
    return [];
  }
  const bookings = await context.db
    .select({ startAt: appointments.startAt })
    .from(appointments)
    .where(
      and(matchAppointmentDate(date), ne(appointments.status, 'cancelled'))
    );
  const bookedTimes = bookings.map(({ startAt }) => Date.parse(startAt));
  const nowMs = context.clock().getTime();
  return startTimes.map((time) => ({
    startAt: new Date(time).toISOString(),
    // A booking made under earlier opening hours may overlap two slots.
    available:
      time > nowMs &&
      bookedTimes.every((booked) => Math.abs(booked - time) >= SLOT_MS),
  }));
}

async function findNextAvailableDate(
  context: Context,
  hours: OpeningHours,
  afterDate: IsoDate
): Promise<IsoDate | null> {
  const today = getToday(context);
  const lastDate = getLastBookableDate(today);
  const firstDate = afterDate < today ? today : addCalendarDays(afterDate, 1);
  for (
    let date = firstDate;
    date <= lastDate;
    date = addCalendarDays(date, 1)
  ) {
    const slots = await listSlots(context, hours, date);
    if (slots.some(({ available }) => available)) {
      return date;
    }
  }
  return null;
}

/** A day that is closed, past or beyond the booking window has no slots. */
export async function loadDaySlots(
  context: Context,
  date: IsoDate
): Promise<DaySlots> {
  const hours = await loadOpeningHours(context);
  return {
    items: await listSlots(context, hours, date),
    nextCursor: null,
    nextAvailableDate: await findNextAvailableDate(context, hours, date),
  };
}

/** Throws unless the slot is free. It then stays free until `tx` ends. */
export async function lockFreeSlot(
  tx: TxContext,
  startAt: Timestamp
): Promise<void> {
  const date = toSingaporeDate(startAt);
  await acquireAdvisoryLock(tx, `slots:${date}`);
  const slots = await listSlots(tx, await loadOpeningHours(tx), date);
  const slot = slots.find(
    (candidate) => Date.parse(candidate.startAt) === Date.parse(startAt)
  );
  if (!slot) {
    throw createValidationError({
      startAt: 'Must be the startAt of a slot from GET /slots',
    });
  }
  if (!slot.available) {
    throw new ApiError('slot_taken', 'The slot is no longer available');
  }
}
