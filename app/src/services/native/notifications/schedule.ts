import notifee, {
  AlarmType,
  AndroidVisibility,
  TriggerType,
} from '@notifee/react-native';
import { brandMark } from '../../../theme';
import type { Reminder } from '../../Notifications';

/** notifee throws for a time that has passed, and scheduling a list takes a moment. */
const MIN_LEAD_TIME_MS = 5_000;

async function scheduleReminder({
  id,
  fireAt,
  title,
  body,
  channelName,
  target,
}: Reminder): Promise<void> {
  const channelId = target.kind;
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    visibility: AndroidVisibility.PRIVATE,
  });

  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { ...target, fireAt: fireAt.toISOString() },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: brandMark.moonGradient[1],
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // An inexact alarm: it fires during Doze, and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }
  );
}

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const upcoming = reminders.filter(
    (reminder) => reminder.fireAt.getTime() > Date.now() + MIN_LEAD_TIME_MS
  );
  const upcomingIds = new Set(upcoming.map((reminder) => reminder.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    pendingIds.filter((id) => !upcomingIds.has(id))
  );

  // Scheduling an id that is pending replaces that notification.
  for (const reminder of upcoming) {
    await scheduleReminder(reminder);
  }
}

export function clearReminders(): Promise<void> {
  return notifee.cancelAllNotifications();
}
