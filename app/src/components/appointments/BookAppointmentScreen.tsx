import {
  APPOINTMENT_PURPOSES,
  MAX_NOTE_LENGTH,
  type Timestamp,
} from '@lunas/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../runtime';
import {
  FieldFrame,
  RadioGroup,
  Screen,
  TextField,
  UnsavedChangesGuard,
} from '../ui';
import { SlotPicker } from './components/SlotPicker';
import { SlotSubmitButton } from './components/SlotSubmitButton';
import { useSlotRequest } from './hooks/useSlotRequest';
import { useSlotSelection } from './hooks/useSlotSelection';

export function BookAppointmentScreen({
  route,
}: ScreenProps<'BookAppointment'>): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const [purpose, setPurpose] = useState(
    route.params?.purpose ?? 'consultation'
  );
  const [note, setNote] = useState('');
  const selection = useSlotSelection();
  const booking = useSlotRequest((startAt: Timestamp) =>
    api.bookAppointment({ purpose, startAt, note })
  );
  const label = selection.startAt
    ? t('appointments.bookAt', { at: selection.startAt })
    : t('appointments.bookShort');

  return (
    <Screen
      title={t('appointments.book')}
      footer={
        <SlotSubmitButton
          label={label}
          selection={selection}
          request={booking}
        />
      }
    >
      <FieldFrame label={t('appointments.purposeLabel')}>
        <RadioGroup
          label={t('appointments.purposeLabel')}
          options={APPOINTMENT_PURPOSES}
          getOptionLabel={(option) => t(`appointments.purpose.${option}`)}
          value={purpose}
          onChange={setPurpose}
        />
      </FieldFrame>
      <SlotPicker selection={selection} />
      <TextField
        label={t('appointments.note')}
        limits={t('appointments.noteLimits')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <UnsavedChangesGuard
        hasChanges={note.trim() !== '' && !booking.isBooked}
      />
    </Screen>
  );
}
