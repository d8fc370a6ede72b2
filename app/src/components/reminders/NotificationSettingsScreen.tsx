import BellOff from 'lucide-react-native/icons/bell-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime';
import type { Preferences } from '../../stores/preferencesStore';
import { colors, spacing } from '../../theme';
import { Button, ListCard, ListRow, Notice, Screen, Text } from '../ui';
import { useNotificationPermission } from './hooks/useNotificationPermission';

const SETTINGS: (keyof Preferences)[] = [
  'remindBeforeDueDate',
  'remindOnDueDate',
  'remindBeforeAppointment',
];

export function NotificationSettingsScreen(): JSX.Element {
  const { t } = useTranslation();
  const { services, preferencesStore } = useRuntime();
  const preferences = useStore(preferencesStore);
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <Screen title={t('reminders.title')} isLocal>
      {permission && permission !== 'granted' && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t(`reminders.${permission}`)}
        />
      )}
      {permission === 'undetermined' && (
        <Button label={t('reminders.allow')} onPress={requestPermission} />
      )}
      {permission === 'denied' && (
        <Button
          label={t('common.openSettings')}
          onPress={() => services.device.openAppSettings()}
        />
      )}
      <ListCard>
        {SETTINGS.map((setting) => (
          <ListRow
            key={setting}
            title={t(`reminders.setting.${setting}.title`)}
            subtitle={t(`reminders.setting.${setting}.subtitle`)}
            trailing={
              <Switch
                accessibilityLabel={t(`reminders.setting.${setting}.title`)}
                hitSlop={spacing.md}
                trackColor={{ false: colors.fieldBorder, true: colors.success }}
                thumbColor={colors.text}
                value={preferences[setting]}
                onValueChange={(isOn) =>
                  preferencesStore.setState({ [setting]: isOn })
                }
              />
            }
          />
        ))}
      </ListCard>
      <Text variant="small" color="muted">
        {t('reminders.intro')}
      </Text>
    </Screen>
  );
}
