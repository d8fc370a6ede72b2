import { toSingaporeDate, type Timestamp } from '@lunas/core';
import Calendar from 'lucide-react-native/icons/calendar';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../runtime';
import { Notice, Screen } from '../ui';
import { SlotPicker } from './components/SlotPicker';
import { SlotSubmitButton } from './components/SlotSubmitButton';
import { useSlotRequest } from './hooks/useSlotRequest';
import { useSlotSelection } from './hooks/useSlotSelection';

export function RescheduleAppointmentScreen({
  route,
}: ScreenProps<'RescheduleAppointment'>): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const { appointmentId } = route.params;
  const appointment = useAppointments().data?.find(
    ({ id }) => id === appointmentId
  );
  const selection = useSlotSelection(
    appointment && toSingaporeDate(appointment.startAt)
  );
  const reschedule = useSlotRequest((startAt: Timestamp) =>
    api.rescheduleAppointment(appointmentId, startAt)
  );
  const label = selection.startAt
    ? t('appointments.moveTo', { at: selection.startAt })
    : t('appointments.reschedule');

  return (
    <Screen
      title={t('appointments.reschedule')}
      footer={
        <SlotSubmitButton
          label={label}
          selection={selection}
          request={reschedule}
        />
      }
    >
      {appointment && (
        <Notice
          icon={Calendar}
          title={t(`appointments.purpose.${appointment.purpose}`)}
          message={t('appointments.current', { at: appointment.startAt })}
        />
      )}
      <SlotPicker selection={selection} />
    </Screen>
  );
}
