import type { NotificationPermission, Notifications } from '@lunas/app';
import { deviceStore, subscribeToDeviceEvents } from './deviceState';

async function getPermission(): Promise<NotificationPermission> {
  const { deniesNotifications, notificationPermission } =
    deviceStore.getState();
  return deniesNotifications ? 'denied' : notificationPermission;
}

export const notifications: Notifications = {
  getPermission,
  requestPermission() {
    deviceStore.setState({ notificationPermission: 'granted' });
    return getPermission();
  },
  async replaceReminders(reminders) {
    deviceStore.setState({
      reminders: reminders.map((reminder) => ({
        ...reminder,
        fireAt: reminder.fireAt.toISOString(),
      })),
    });
  },
  async clearReminders() {
    deviceStore.setState({ reminders: [] });
  },
  subscribeToPress: (listener) =>
    subscribeToDeviceEvents(
      (event) => event.type === 'reminderPress' && listener(event.target)
    ),
};
