export { AppointmentsScreen } from './AppointmentsScreen';
export { BookAppointmentScreen } from './BookAppointmentScreen';
export { useAppointmentLists } from './hooks/useAppointmentLists';
export { RescheduleAppointmentScreen } from './RescheduleAppointmentScreen';
