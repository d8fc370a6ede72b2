import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppointments, useLoans } from '../../../hooks';
import type { StackNavigation } from '../../../navigation/types';
import { useRuntime } from '../../../runtime';
import { planReminders } from '../utils/planReminders';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the scheduled reminders in step with the data, and opens what a pressed one is about. */
export function useReminders(): void {
  const navigation = useNavigation<StackNavigation>();
  const { services, preferencesStore } = useRuntime();
  const { notifications, crashReporter } = services;
  const loans = useLoans().data;
  const appointments = useAppointments().data;
  const preferences = useStore(preferencesStore);
  const isAllowed = useNotificationPermission().permission === 'granted';

  useEffect(() => {
    if (isAllowed && loans && appointments) {
      notifications
        .replaceReminders(
          planReminders({ loans, appointments, preferences }, new Date())
        )
        .catch((error) => crashReporter.reportError(error));
    }
  }, [
    isAllowed,
    loans,
    appointments,
    preferences,
    notifications,
    crashReporter,
  ]);

  useEffect(
    () =>
      notifications.subscribeToPress(({ kind, id }) => {
        if (kind === 'loan') {
          navigation.navigate('LoanDetail', { loanId: id });
        } else {
          navigation.popTo('Tabs', { screen: 'Appointments' });
        }
      }),
    [notifications, navigation]
  );
}
