import type {
  NotificationPermission,
  Reminder,
  ReminderTarget,
} from '@lunas/app';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

export interface DeviceSwitches {
  isOffline: boolean;
  isCompromised: boolean;
  deniesCamera: boolean;
  deniesGallery: boolean;
  deniesNotifications: boolean;
}

interface DeviceState extends DeviceSwitches {
  notificationPermission: NotificationPermission;
  reminders: (Omit<Reminder, 'fireAt'> & { fireAt: string })[];
}

/** The stand-in phone's settings, shared between the app's page and the panel's. */
export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      isOffline: false,
      isCompromised: false,
      deniesCamera: false,
      deniesGallery: false,
      deniesNotifications: false,
      notificationPermission: 'undetermined',
      reminders: [],
    }),
    { name: 'device' }
  )
);

window.addEventListener('storage', ({ key }) => {
  if (key === 'device') {
    void deviceStore.persist.rehydrate();
  }
});

export type DeviceEvent =
  | { type: 'foreground' }
  | { type: 'restart' }
  | { type: 'reminderPress'; target: ReminderTarget };

const channel = new BroadcastChannel('device');

export function sendDeviceEvent(event: DeviceEvent): void {
  channel.postMessage(event);
}

export function subscribeToDeviceEvents(
  listener: (event: DeviceEvent) => void
): () => void {
  const handleMessage = ({ data }: MessageEvent<DeviceEvent>): void =>
    listener(data);
  channel.addEventListener('message', handleMessage);
  return () => channel.removeEventListener('message', handleMessage);
}
