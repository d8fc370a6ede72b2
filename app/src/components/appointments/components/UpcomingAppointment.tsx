import {
  canChangeAppointment,
  getChangeDeadline,
  type Appointment,
} from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMutation, useNow, useOfflineReason } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';
import { sizes } from '../../../theme';
import { CallLenderButton } from '../../lender';
import {
  Button,
  Card,
  Columns,
  ConfirmSheet,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../ui';
import { useTooLateMessage } from '../hooks/useTooLateMessage';

interface UpcomingAppointmentProps {
  appointment: Appointment;
}

export function UpcomingAppointment({
  appointment,
}: UpcomingAppointmentProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { id, purpose, startAt, note } = appointment;
  const cancellation = useListMutation(queryKeys.appointments, () =>
    api.cancelAppointment(id)
  );
  const offlineReason = useOfflineReason();
  const tooLateMessage = useTooLateMessage();
  const cancelSheet = useSheet();
  const tooLateSheet = useSheet();
  const isChangeable = canChangeAppointment(startAt, useNow());
  const openReschedule = (): void =>
    navigation.navigate('RescheduleAppointment', { appointmentId: id });

  return (
    <Card isHero>
      <Stack gap="xxs">
        <Text color="muted">{t(`appointments.purpose.${purpose}`)}</Text>
        <Text variant="title">
          {t('common.weekdayAndTime', { at: startAt })}
        </Text>
      </Stack>
      <Text variant="small" color="secondary">
        {t(`appointments.bring.${purpose}`)}
      </Text>
      {note ? (
        <Text variant="small" color="secondary">
          {t('appointments.yourNote', { note })}
        </Text>
      ) : null}
      <Columns minColumnWidth={sizes.minNarrowColumn}>
        <Button
          label={t('appointments.reschedule')}
          variant="secondary"
          isCompact
          onPress={isChangeable ? openReschedule : tooLateSheet.open}
        />
        <Button
          label={t('appointments.cancel.action')}
          variant="secondary"
          isCompact
          onPress={isChangeable ? cancelSheet.open : tooLateSheet.open}
        />
      </Columns>
      {isChangeable && (
        <Text variant="caption" color="muted">
          {t('appointments.changeUntil', {
            at: getChangeDeadline(startAt).toISOString(),
          })}
        </Text>
      )}
      <ConfirmSheet
        {...cancelSheet.props}
        title={t('appointments.cancel.title')}
        message={t('appointments.cancel.message', { at: startAt })}
        confirmLabel={t('appointments.cancel.confirm')}
        cancelLabel={t('common.keepIt')}
        disabledReason={offlineReason}
        action={cancellation}
        errorMessages={{ too_late: tooLateMessage }}
        onConfirm={cancellation.mutate}
      />
      <Sheet {...tooLateSheet.props} title={t('appointments.tooLate.title')}>
        <Text color="secondary">{tooLateMessage}</Text>
        <CallLenderButton />
      </Sheet>
    </Card>
  );
}
