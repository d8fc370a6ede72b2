import { formatTime, formatWeekdayDate, toSingaporeDate } from '@lunas/core';
import type { JSX } from 'react';
import { ActionForm } from './ActionForm';
import { callBackOffice, useBackOffice } from './panelApi';

export function RequestsSection(): JSX.Element {
  const appointments =
    useBackOffice('listAppointments')?.items.filter(
      ({ status }) => status === 'booked'
    ) ?? [];
  const deletions =
    useBackOffice('listDeletionRequests')?.items.filter(
      ({ status }) => status === 'pending'
    ) ?? [];
  return (
    <section>
      <h2>Visits and deletion requests</h2>
      {appointments.length + deletions.length === 0 && <p>None is open.</p>}
      {appointments.map(({ id, startAt, email, purpose }) => (
        <ActionForm
          key={id}
          title={`${formatWeekdayDate(toSingaporeDate(startAt))}, ${formatTime(startAt)} · ${email}`}
          status={purpose}
          fields={{}}
          actions={{
            'Completed': () =>
              callBackOffice('setAppointmentOutcome', {
                params: { id },
                body: { status: 'completed' },
              }),
            'No show': () =>
              callBackOffice('setAppointmentOutcome', {
                params: { id },
                body: { status: 'no_show' },
              }),
            'Cancel': () =>
              callBackOffice('setAppointmentOutcome', {
                params: { id },
                body: { status: 'cancelled' },
              }),
          }}
        />
      ))}
      {deletions.map(({ id, email }) => (
        <ActionForm
          key={id}
          title={`${email}`}
          status="deletion requested"
          isOpen
          fields={{}}
          actions={{
            Complete: () =>
              callBackOffice('completeDeletion', { params: { id } }),
          }}
        />
      ))}
    </section>
  );
}
