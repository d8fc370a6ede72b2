import type { Appointment } from '@lunas/core';
import { addMinutes } from 'date-fns/addMinutes';
import { useAppointments, useNow } from '../../../hooks';

interface AppointmentLists {
  /** Soonest first. */
  upcoming: Appointment[];
  /** Latest first. */
  past: Appointment[];
}

export function useAppointmentLists(): AppointmentLists {
  const now = useNow();
  const appointments = [...(useAppointments().data ?? [])].sort(
    (left, right) => Date.parse(left.startAt) - Date.parse(right.startAt)
  );
  const isUpcoming = ({ status, startAt, durationMin }: Appointment): boolean =>
    status === 'booked' && addMinutes(startAt, durationMin) > now;
  return {
    upcoming: appointments.filter(isUpcoming),
    past: appointments
      .filter((appointment) => !isUpcoming(appointment))
      .reverse(),
  };
}
