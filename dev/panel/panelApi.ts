import type {
  RouteBody,
  RouteParams,
  RouteQuery,
  RouteResponse,
  backOfficeRoutes,
} from '@lunas/core';
import { useQuery } from '@tanstack/react-query';
import type { PanelState, PaymentMode } from '../backOffice/panelState';

type Routes = typeof backOfficeRoutes;

interface CallOptions<Name extends keyof Routes> {
  params?: RouteParams<Routes[Name]>;
  query?: Partial<RouteQuery<Routes[Name]>>;
  body?: Partial<RouteBody<Routes[Name]>>;
}

async function fetchJson<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    `/panel-api/${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }
  );
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json();
}

export function callBackOffice<Name extends keyof Routes>(
  name: Name,
  options: CallOptions<Name> = {}
): Promise<RouteResponse<Routes[Name]>> {
  return fetchJson(`backoffice/${name}`, options);
}

export function useBackOffice<Name extends keyof Routes>(
  name: Name,
  options?: CallOptions<Name>
): RouteResponse<Routes[Name]> | undefined {
  return useQuery({
    queryKey: [name, options],
    queryFn: () => callBackOffice(name, options),
  }).data;
}

export function usePanelState(): PanelState | undefined {
  return useQuery({
    queryKey: ['state'],
    queryFn: () => fetchJson<PanelState>('state'),
  }).data;
}

export function setPaymentMode(mode: PaymentMode): Promise<unknown> {
  return fetchJson('payment-mode', { mode });
}
