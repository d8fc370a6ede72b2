import { Mutex } from 'async-mutex';
import type { Notifications } from '../../Notifications';
import type { KeyValueStorage } from '../../Services';
import { getPermission, requestPermission } from './permission';
import type { ReminderPresses } from './presses';
import { clearReminders, replaceReminders } from './schedule';

export { listenForReminderPresses, type ReminderPresses } from './presses';

export function createNotifications(
  storage: KeyValueStorage,
  presses: ReminderPresses
): Notifications {
  const mutex = new Mutex();
  return {
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    replaceReminders: (reminders) =>
      mutex.runExclusive(() => replaceReminders(reminders)),
    clearReminders: () => mutex.runExclusive(clearReminders),
    subscribeToPress: presses.subscribeToPress,
  };
}
