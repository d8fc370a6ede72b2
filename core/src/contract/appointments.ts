import * as z from 'zod';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  timestampSchema,
} from './primitives';
import { contactSchema } from './profile';

export const APPOINTMENT_PURPOSES = [
  'consultation',
  'document_signing',
  'disbursement',
  'repayment_query',
] as const;
export type AppointmentPurpose = (typeof APPOINTMENT_PURPOSES)[number];

export const APPOINTMENT_STATUSES = [
  'booked',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const appointmentSchema = z.object({
  id: idSchema,
  uid: idSchema,
  purpose: z.enum(APPOINTMENT_PURPOSES),
  startAt: timestampSchema,
  durationMin: z.int(),
  status: z.enum(APPOINTMENT_STATUSES),
  note: z.string(),
});
export type Appointment = z.output<typeof appointmentSchema>;

export const backOfficeAppointmentSchema = appointmentSchema.extend(
  contactSchema.shape
);

export const bookingSchema = z.object({
  purpose: z.enum(APPOINTMENT_PURPOSES),
  startAt: timestampSchema,
  note: noteSchema.optional(),
});
export type Booking = z.output<typeof bookingSchema>;

export const appointmentChangeSchema = z
  .object({
    startAt: timestampSchema.optional(),
    status: z.literal('cancelled').optional(),
  })
  .refine(
    ({ startAt, status }) => (startAt === undefined) !== (status === undefined),
    {
      path: ['startAt'],
      error: 'Send exactly one of startAt and status',
    }
  );

export const appointmentOutcomeSchema = z.object({
  status: z.enum(APPOINTMENT_STATUSES).exclude(['booked']),
});

export const appointmentQuerySchema = pageQuerySchema.extend({
  date: dateSchema.optional(),
});

const slotSchema = z.object({
  startAt: timestampSchema,
  available: z.boolean(),
});
export type Slot = z.output<typeof slotSchema>;

export const slotQuerySchema = z.object({ date: dateSchema });

/** `items` is empty on a closed day. A slot that has started is not available. */
export const daySlotsSchema = createPageSchema(slotSchema).extend({
  nextAvailableDate: dateSchema
    .nullable()
    .describe('The first later day that has a free slot'),
});
export type DaySlots = z.output<typeof daySlotsSchema>;

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be HH:mm');

export const openingHoursSchema = z.object({
  weekly: z
    .array(
      z
        .object({
          weekday: z.int().min(1).max(7),
          opens: timeOfDaySchema,
          closes: timeOfDaySchema,
        })
        .refine(({ opens, closes }) => opens < closes, {
          path: ['closes'],
          error: 'Must be after opens',
        })
    )
    .max(28),
  closedDates: z.array(dateSchema).max(1000),
});
export type OpeningHours = z.output<typeof openingHoursSchema>;
