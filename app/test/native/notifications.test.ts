import {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import {
  createNotifications,
  listenForReminderPresses,
} from '../../src/services/native/notifications';
import { openStorage } from '../../src/services/native/storage';

const { NotifeeApiModule } = NativeModules;
const TOMORROW = new Date(Date.now() + 86_400_000);

let notifications;

beforeEach(async () => {
  notifications = createNotifications(
    await openStorage(),
    listenForReminderPresses()
  );
});

function createReminder(id, fireAt = TOMORROW) {
  return {
    id,
    fireAt,
    title: 'Payment due',
    body: 'Open Lunas',
    channelName: 'Due dates',
    target: { kind: 'loan', id: 'loan-1' },
  };
}

function getPendingIds() {
  return [...NotifeeApiModule.pending.keys()];
}

function setAuthorizationStatus(authorizationStatus) {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
  NotifeeApiModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

describe('the permission', () => {
  test('is undetermined before the first request', async () => {
    setAuthorizationStatus(
      Platform.select({
        ios: AuthorizationStatus.NOT_DETERMINED,
        android: AuthorizationStatus.DENIED,
      })
    );
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  test.each([
    ['denied', AuthorizationStatus.DENIED],
    ['granted', AuthorizationStatus.AUTHORIZED],
  ])('stays %s after a request', async (expected, status) => {
    setAuthorizationStatus(status);
    expect(await notifications.requestPermission()).toBe(expected);
    expect(await notifications.getPermission()).toBe(expected);
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder with its time, text and target', async () => {
    await notifications.replaceReminders([createReminder('a')]);
    expect(NotifeeApiModule.pending.get('a')).toMatchObject({
      notification: {
        title: 'Payment due',
        body: 'Open Lunas',
        data: { kind: 'loan', id: 'loan-1' },
      },
      trigger: { timestamp: TOMORROW.getTime() },
    });
  });

  test('cancels the reminders that are no longer listed', async () => {
    await notifications.replaceReminders([
      createReminder('a'),
      createReminder('b'),
    ]);
    await notifications.replaceReminders([
      createReminder('b'),
      createReminder('c'),
    ]);
    expect(getPendingIds()).toEqual(['b', 'c']);
  });

  test('skips a reminder whose time has passed', async () => {
    await notifications.replaceReminders([
      createReminder('a', new Date()),
      createReminder('b'),
    ]);
    expect(getPendingIds()).toEqual(['b']);
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder('a')]),
      notifications.replaceReminders([createReminder('b')]),
    ]);
    expect(getPendingIds()).toEqual(['b']);
  });

  test('works again after a native error', async () => {
    NotifeeApiModule.createTriggerNotification.mockRejectedValueOnce(
      new Error('Database error')
    );
    await expect(
      notifications.replaceReminders([createReminder('a')])
    ).rejects.toThrow('Database error');
    await notifications.replaceReminders([createReminder('b')]);
    expect(getPendingIds()).toEqual(['b']);
  });
});

test('clearReminders also removes those still being scheduled', async () => {
  await Promise.all([
    notifications.replaceReminders([createReminder('a')]),
    notifications.clearReminders(),
  ]);
  expect(getPendingIds()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a reminder uses an inexact alarm', async () => {
    await notifications.replaceReminders([createReminder('a')]);
    const { trigger } = NotifeeApiModule.pending.get('a');
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('a reminder is private on the lock screen', async () => {
    await notifications.replaceReminders([createReminder('a')]);
    const { notification } = NotifeeApiModule.pending.get('a');
    expect(notification.android.visibility).toBe(AndroidVisibility.PRIVATE);
  });
}
