import {
  APPOINTMENT_DURATION_MINUTES,
  type Appointment,
  type RouteResponse,
  type backOfficeRoutes,
} from '@lunas/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { fetchPage, mapPage } from '../db/pagination';
import { appointments, type AppointmentRow, type UserRow } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { decryptContact } from '../users/profile';
import { loadUser } from '../users/store';
import {
  bookAppointment,
  cancelAppointment,
  rescheduleAppointment,
  setAppointmentOutcome,
} from './bookings';
import { loadOpeningHours, saveOpeningHours } from './openingHours';
import { loadDaySlots, matchAppointmentDate } from './slots';

function toAppointmentResponse(row: AppointmentRow): Appointment {
  return { ...row, uid: row.userId, durationMin: APPOINTMENT_DURATION_MINUTES };
}

function toBackOfficeResponse(
  context: Context,
  row: AppointmentRow,
  user: UserRow
): RouteResponse<typeof backOfficeRoutes.setAppointmentOutcome> {
  return { ...toAppointmentResponse(row), ...decryptContact(context, user) };
}

export const borrowerHandlers = {
  listSlots: (context, { query }) => loadDaySlots(context, query.date),

  async listAppointments({ db }, { query, userId }) {
    const where = eq(appointments.userId, userId);
    const page = await fetchPage(
      { table: appointments, sortKey: 'startAt', where, query },
      (clauses) => db.query.appointments.findMany(clauses)
    );
    return mapPage(page, toAppointmentResponse);
  },

  async bookAppointment(context, { body, userId }) {
    const appointment = await runInTransaction(context, (tx) =>
      bookAppointment(tx, userId, body)
    );
    return toAppointmentResponse(appointment);
  },

  async changeAppointment(context, { params: { id }, body, userId }) {
    const appointment = await runInTransaction(context, (tx) =>
      body.startAt
        ? rescheduleAppointment(tx, { id, userId }, body.startAt)
        : cancelAppointment(tx, { id, userId })
    );
    return toAppointmentResponse(appointment);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  getOpeningHours: loadOpeningHours,

  async saveOpeningHours(context, { body }) {
    await saveOpeningHours(context, body);
    return body;
  },

  async listAppointments(context, { query }) {
    const where = query.date ? matchAppointmentDate(query.date) : undefined;
    const page = await fetchPage(
      { table: appointments, sortKey: 'startAt', where, query },
      (clauses) =>
        context.db.query.appointments.findMany({
          ...clauses,
          with: { user: true },
        })
    );
    return mapPage(page, (row) => toBackOfficeResponse(context, row, row.user));
  },

  async setAppointmentOutcome(context, { params, body }) {
    const appointment = await runInTransaction(context, (tx) =>
      setAppointmentOutcome(tx, params.id, body.status)
    );
    const user = await loadUser(context, appointment.userId);
    return toBackOfficeResponse(context, appointment, user);
  },
} satisfies Partial<BackOfficeHandlers>;
