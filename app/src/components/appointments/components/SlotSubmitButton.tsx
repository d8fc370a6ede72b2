import type { Appointment, Timestamp } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import type { StackNavigation } from '../../../navigation/types';
import { Button, ErrorNotice } from '../../ui';
import type { SlotSelection } from '../hooks/useSlotSelection';
import { useTooLateMessage } from '../hooks/useTooLateMessage';

interface SlotSubmitButtonProps {
  label: string;
  selection: SlotSelection;
  action: UseMutationResult<Appointment, Error, Timestamp>;
}

/** Claims the chosen slot, then shows Appointments. A refusal refreshes the slots. */
export function SlotSubmitButton({
  label,
  selection: { startAt, slotsQuery },
  action,
}: SlotSubmitButtonProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const offlineReason = useOfflineReason('book');
  const tooLateMessage = useTooLateMessage();

  // An effect, so that a guard against unsaved changes is lifted first.
  useEffect(() => {
    if (action.isSuccess) {
      navigation.popTo('Tabs', { screen: 'Appointments' });
    }
  }, [action.isSuccess, navigation]);

  return (
    <>
      <ErrorNotice
        error={action.error}
        messages={{
          slot_taken: t('appointments.slotTaken'),
          invalid_input: t('appointments.slotGone'),
          too_late: tooLateMessage,
        }}
      />
      <Button
        label={label}
        isBusy={action.isPending}
        disabledReason={
          offlineReason ?? (startAt ? undefined : t('appointments.chooseTime'))
        }
        onPress={() =>
          startAt &&
          action.mutate(startAt, { onError: () => slotsQuery.refetch() })
        }
      />
    </>
  );
}
