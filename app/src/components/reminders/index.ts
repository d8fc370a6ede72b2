export { useNotificationPermission } from './hooks/useNotificationPermission';
export { useReminders } from './hooks/useReminders';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
