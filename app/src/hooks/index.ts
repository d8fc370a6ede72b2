export { useIsOffline, useOfflineReason } from './useIsOffline';
export { useListMutation } from './useListMutation';
export { useLoan, useLoans, type LoanWithState } from './useLoans';
export { useNow, useToday } from './useNow';
export {
  useApplications,
  useAppointments,
  useDeletionRequest,
  useLender,
  useProfile,
} from './useServerData';
export { useSharePdf } from './useSharePdf';
