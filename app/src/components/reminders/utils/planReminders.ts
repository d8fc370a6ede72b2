import {
  addCalendarDays,
  toSingaporeInstant,
  type Appointment,
  type IsoDate,
} from '@lunas/core';
import { subHours } from 'date-fns/subHours';
import type { LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import type { Reminder } from '../../../services/Notifications';
import type { Preferences } from '../../../stores/preferencesStore';
import { isLoanOpen } from '../../loans';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDERS = 60;
const REMINDER_TIME = '09:00';
const DAYS_BEFORE_DUE_DATE = 3;
// The second one leaves an hour in which the visit can still be changed.
const HOURS_BEFORE_APPOINTMENT = [24, 3];

interface ReminderSources {
  loans: LoanWithState[];
  appointments: Appointment[];
  preferences: Preferences;
}

function createDueReminder(
  loanId: string,
  date: IsoDate,
  daysBefore: number
): Reminder {
  return {
    id: `loan:${loanId}:${date}:${daysBefore}`,
    fireAt: toSingaporeInstant(
      addCalendarDays(date, -daysBefore),
      REMINDER_TIME
    ),
    title:
      daysBefore === 0
        ? t('reminders.dueToday')
        : t('reminders.dueSoon', { date }),
    body: t('reminders.dueBody'),
    channelName: t('reminders.channel.loan'),
    target: { kind: 'loan', id: loanId },
  };
}

function createAppointmentReminder(
  { id, startAt }: Appointment,
  hoursBefore: number
): Reminder {
  return {
    id: `appointment:${id}:${hoursBefore}`,
    fireAt: subHours(startAt, hoursBefore),
    title: t('reminders.visit'),
    body: t('reminders.visitBody', { at: startAt }),
    channelName: t('reminders.channel.appointment'),
    target: { kind: 'appointment', id },
  };
}

function listDueReminders({ loans, preferences }: ReminderSources): Reminder[] {
  const dayOffsets = [
    ...(preferences.remindBeforeDueDate ? [DAYS_BEFORE_DUE_DATE] : []),
    ...(preferences.remindOnDueDate ? [0] : []),
  ];
  return loans.filter(isLoanOpen).flatMap(({ id, state }) =>
    state.instalments
      .filter(({ status }) => status !== 'paid' && status !== 'overdue')
      .slice(0, MAX_REMINDERS / dayOffsets.length)
      .flatMap(({ dueDate }) =>
        dayOffsets.map((daysBefore) =>
          createDueReminder(id, dueDate, daysBefore)
        )
      )
  );
}

function listAppointmentReminders({
  appointments,
  preferences,
}: ReminderSources): Reminder[] {
  return appointments
    .filter(
      ({ status }) => preferences.remindBeforeAppointment && status === 'booked'
    )
    .flatMap((appointment) =>
      HOURS_BEFORE_APPOINTMENT.map((hoursBefore) =>
        createAppointmentReminder(appointment, hoursBefore)
      )
    );
}

/** Returns the next reminders after `now`, soonest first. None names an amount. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  return [...listDueReminders(sources), ...listAppointmentReminders(sources)]
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_REMINDERS);
}
