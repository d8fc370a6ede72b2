import type {
  Application,
  Appointment,
  DeletionRequest,
  Lender,
  Profile,
} from '@lunas/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys, useServices } from '../runtime';

const LONG_STALE_TIME_MS = 5 * 60_000;

export function useLender(): UseQueryResult<Lender> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.lender,
    queryFn: () => api.getLender(),
    staleTime: LONG_STALE_TIME_MS,
  });
}

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => api.getProfile(),
    staleTime: LONG_STALE_TIME_MS,
  });
}

export function useDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.deletionRequest,
    queryFn: () => api.getDeletionRequest(),
    staleTime: LONG_STALE_TIME_MS,
  });
}

/** Newest first. */
export function useApplications(): UseQueryResult<Application[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.applications,
    queryFn: () => api.listApplications(),
  });
}

export function useAppointments(): UseQueryResult<Appointment[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.appointments,
    queryFn: () => api.listAppointments(),
  });
}
