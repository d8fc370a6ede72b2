import {
  CHANGE_CUTOFF_HOURS,
  canChangeAppointment,
  type AppointmentStatus,
  type Booking,
  type Timestamp,
} from '@lunas/core';
import { isEqual } from 'date-fns/isEqual';
import { and, eq, gt } from 'drizzle-orm';
import { getTimestamp, type TxContext } from '../context';
import { matchSelector, type RowSelector } from '../db/ownership';
import { getSingleRow } from '../db/rows';
import { appointments, type AppointmentRow } from '../db/schema';
import { ApiError, assertFound } from '../errors';
import { lockUser } from '../users/store';
import { lockFreeSlot } from './slots';

/** Keeps one account from taking every slot. */
const MAX_UPCOMING_APPOINTMENTS = 5;

async function lockAppointment(
  tx: TxContext,
  selector: RowSelector
): Promise<AppointmentRow> {
  const [appointment] = await tx.db
    .select()
    .from(appointments)
    .where(matchSelector(appointments, selector))
    .for('update');
  assertFound(appointment, 'Appointment');
  return appointment;
}

async function updateAppointment(
  tx: TxContext,
  id: string,
  changes: { startAt: Timestamp } | { status: AppointmentStatus }
): Promise<AppointmentRow> {
  return getSingleRow(
    await tx.db
      .update(appointments)
      .set(changes)
      .where(eq(appointments.id, id))
      .returning()
  );
}

function assertChangeable(
  { status, startAt }: AppointmentRow,
  now: Date
): void {
  if (status !== 'booked') {
    throw new ApiError(
      'invalid_state',
      `Cannot change an appointment in status ${status}`
    );
  }
  if (!canChangeAppointment(startAt, now)) {
    throw new ApiError(
      'too_late',
      `An appointment can be changed until ${CHANGE_CUTOFF_HOURS} hours before it starts`
    );
  }
}

/** Booking a slot that the borrower already holds returns that appointment. */
export async function bookAppointment(
  tx: TxContext,
  userId: string,
  booking: Booking
): Promise<AppointmentRow> {
  await lockUser(tx, userId);
  const upcoming = await tx.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.userId, userId),
        eq(appointments.status, 'booked'),
        gt(appointments.startAt, getTimestamp(tx))
      )
    );
  const existing = upcoming.find(({ startAt }) =>
    isEqual(startAt, booking.startAt)
  );
  if (existing) {
    return existing;
  }
  await lockFreeSlot(tx, booking.startAt);
  if (upcoming.length >= MAX_UPCOMING_APPOINTMENTS) {
    throw new ApiError(
      'limit_reached',
      `A borrower holds at most ${MAX_UPCOMING_APPOINTMENTS} upcoming appointments`
    );
  }
  return getSingleRow(
    await tx.db
      .insert(appointments)
      .values({ ...booking, userId })
      .returning()
  );
}

export async function rescheduleAppointment(
  tx: TxContext,
  selector: RowSelector,
  startAt: Timestamp
): Promise<AppointmentRow> {
  const appointment = await lockAppointment(tx, selector);
  if (
    appointment.status === 'booked' &&
    isEqual(appointment.startAt, startAt)
  ) {
    return appointment;
  }
  assertChangeable(appointment, tx.clock());
  await lockFreeSlot(tx, startAt);
  return updateAppointment(tx, appointment.id, { startAt });
}

export async function cancelAppointment(
  tx: TxContext,
  selector: RowSelector
): Promise<AppointmentRow> {
  const appointment = await lockAppointment(tx, selector);
  if (appointment.status === 'cancelled') {
    return appointment;
  }
  assertChangeable(appointment, tx.clock());
  return updateAppointment(tx, appointment.id, { status: 'cancelled' });
}

/** An outcome can be corrected, except `cancelled`, which has freed the slot. */
export async function setAppointmentOutcome(
  tx: TxContext,
  id: string,
  status: AppointmentStatus
): Promise<AppointmentRow> {
  const appointment = await lockAppointment(tx, { id });
  if (appointment.status === 'cancelled' && status !== 'cancelled') {
    throw new ApiError('invalid_state', 'The appointment is cancelled');
  }
  return updateAppointment(tx, id, { status });
}
