export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a reminder opens when it is pressed. */
export interface ReminderTarget {
  kind: 'loan' | 'appointment';
  id: string;
}

export interface Reminder {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** The name of its category in Android's notification settings. */
  channelName: string;
  target: ReminderTarget;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `reminders` the only ones pending. Calls take effect in order. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also removes the reminders that are already on display. */
  clearReminders(): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPress(listener: (target: ReminderTarget) => void): () => void;
}
