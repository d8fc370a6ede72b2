import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../../Notifications';
import type { KeyValueStorage } from '../../Services';

const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

function toPermission(status: AuthorizationStatus): NotificationPermission {
  switch (status) {
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
  }
}

export async function getPermission(
  storage: KeyValueStorage
): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const permission = toPermission(authorizationStatus);

  // Android reports a permission that was never requested as denied.
  const isUnrequested =
    Platform.OS === 'android' && storage.getItem(HAS_REQUESTED_KEY) === null;
  return permission === 'denied' && isUnrequested ? 'undetermined' : permission;
}

export async function requestPermission(
  storage: KeyValueStorage
): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  storage.setItem(HAS_REQUESTED_KEY, 'true');
  return toPermission(authorizationStatus);
}
