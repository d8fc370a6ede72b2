import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left, whether by button, gesture or Android's back key. */
export function UnsavedChangesGuard({
  hasChanges,
}: UnsavedChangesGuardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function leaveScreen(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.confirm')}
      cancelLabel={t('common.unsaved.cancel')}
      isVisible={blockedAction !== undefined}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
