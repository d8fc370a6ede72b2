import { useNavigation } from '@react-navigation/native';

import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import type { StackNavigation } from '../../../navigation/types';
import { Button, ErrorNotice } from '../../ui';
import type { SlotRequest } from '../hooks/useSlotRequest';
import type { SlotSelection } from '../hooks/useSlotSelection';
import { useTooLateMessage } from '../hooks/useTooLateMessage';

interface SlotSubmitButtonProps {
  label: string;
  selection: SlotSelection;
  request: SlotRequest;
}

/** Claims the chosen slot, then shows Appointments. A refusal refreshes the slots. */
export function SlotSubmitButton({
  label,
  selection: { startAt, slotsQuery },
  request: { mutation, isBooked },
}: SlotSubmitButtonProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const offlineReason = useOfflineReason('book');
  const tooLateMessage = useTooLateMessage();

  // An effect, so that a guard against unsaved changes is lifted first.
  useEffect(() => {
    if (isBooked) {
      navigation.popTo('Tabs', { screen: 'Appointments' });
    }
  }, [isBooked, navigation]);

  return (
    <>
      <ErrorNotice
        error={mutation.error}
        messages={{
          slot_taken: t('appointments.slotTaken'),
          invalid_input: t('appointments.slotGone'),
          too_late: tooLateMessage,
        }}
      />
      <Button
        label={label}
        isBusy={mutation.isPending}
        disabledReason={
          offlineReason ?? (startAt ? undefined : t('appointments.chooseTime'))
        }
        onPress={() =>
          startAt &&
          mutation.mutate(startAt, { onError: () => slotsQuery.refetch() })
        }
      />
    </>
  );
}
