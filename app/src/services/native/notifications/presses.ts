import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { Notifications, ReminderTarget } from '../../Notifications';

export type ReminderPresses = Pick<Notifications, 'subscribeToPress'>;

function readTarget({ data }: Notification): ReminderTarget | null {
  const kind = data?.kind;
  const id = data?.id;
  return (kind === 'loan' || kind === 'appointment') && typeof id === 'string'
    ? { kind, id }
    : null;
}

/**
 * Call once, as the bundle loads: Android delivers background events before
 * any component mounts. A press is kept until a listener subscribes.
 */
export function listenForReminderPresses(): ReminderPresses {
  const listeners = new Set<(target: ReminderTarget) => void>();
  let pendingTarget: ReminderTarget | null = null;
  let lastPressKey: string | null = null;

  function emitPendingTarget(): void {
    const target = pendingTarget;
    if (target !== null && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach((listener) => listener(target));
    }
  }

  function handlePress(notification: Notification): void {
    // The press that launches the app can arrive both as an event and as the
    // initial notification.
    const pressKey = `${notification.id}@${notification.data?.fireAt}`;
    if (pressKey !== lastPressKey) {
      lastPressKey = pressKey;
      pendingTarget = readTarget(notification);
      emitPendingTarget();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  async function handleLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      handlePress(launch.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    subscribeToPress(listener) {
      listeners.add(listener);
      emitPendingTarget();
      void handleLaunchPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
