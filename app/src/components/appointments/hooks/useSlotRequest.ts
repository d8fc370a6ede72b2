import type { Appointment, Timestamp } from '@lunas/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { isEqual } from 'date-fns/isEqual';
import { useAppointments, useListMutation } from '../../../hooks';
import { queryKeys } from '../../../runtime';

export interface SlotRequest {
  mutation: UseMutationResult<Appointment, Error, Timestamp>;
  /** Also true when the response was lost but the appointment list has the slot. */
  isBooked: boolean;
}

export function useSlotRequest(
  sendRequest: (startAt: Timestamp) => Promise<Appointment>
): SlotRequest {
  const mutation = useListMutation(queryKeys.appointments, sendRequest);
  const appointments = useAppointments().data ?? [];
  const requestedTime = mutation.variables;
  const isListed =
    requestedTime !== undefined &&
    appointments.some(
      ({ status, startAt }) =>
        status === 'booked' && isEqual(startAt, requestedTime)
    );
  return { mutation, isBooked: mutation.isSuccess || isListed };
}
