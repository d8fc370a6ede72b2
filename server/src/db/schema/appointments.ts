import {
  APPOINTMENT_PURPOSES,
  APPOINTMENT_STATUSES,
  type OpeningHours,
} from '@lunas/core';
import { relations, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { ownerColumns, users } from './accounts';
import { identityColumns, instant } from './columns';

export const appointmentPurpose = pgEnum(
  'appointment_purpose',
  APPOINTMENT_PURPOSES
);
export const appointmentStatus = pgEnum(
  'appointment_status',
  APPOINTMENT_STATUSES
);

export const appointments = pgTable(
  'appointments',
  {
    ...identityColumns,
    ...ownerColumns,
    purpose: appointmentPurpose().notNull(),
    startAt: instant().notNull(),
    status: appointmentStatus().notNull().default('booked'),
    note: text().notNull().default(''),
  },
  (table) => [
    uniqueIndex('appointments_one_per_slot')
      .on(table.startAt)
      .where(sql`status <> 'cancelled'`),
    index('appointments_by_user').on(table.userId),
    index('appointments_by_time').on(table.startAt, table.ordinal),
  ]
);
export type AppointmentRow = typeof appointments.$inferSelect;

export const appointmentRelations = relations(appointments, ({ one }) => ({
  user: one(users, { fields: [appointments.userId], references: [users.id] }),
}));

/** Has one row once the back office has set the hours. */
export const openingHours = pgTable('opening_hours', {
  singleton: boolean().primaryKey().default(true),
  hours: jsonb().$type<OpeningHours>().notNull(),
});
