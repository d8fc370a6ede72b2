import type {
  Route,
  RouteBody,
  RouteParams,
  RouteQuery,
  RouteResponse,
  backOfficeRoutes,
  borrowerRoutes,
  publicRoutes,
} from '@lunas/core';
import type { Context } from '../context';

export interface Idempotency {
  key: string;
  /** The path and body, which a repeat of `key` must match. */
  fingerprint: string;
}

/** A request that has been validated and decoded against the route `R`. */
export interface RouteInput<R extends Route> {
  params: RouteParams<R>;
  query: RouteQuery<R>;
  body: RouteBody<R>;
  file: R extends { isMultipart: true } ? Buffer : undefined;
  idempotency: R extends { requiresIdempotencyKey: true }
    ? Idempotency
    : undefined;
  ipAddress: string;
}

type Handler<R extends Route, Caller> = (
  context: Context,
  input: RouteInput<R> & Caller
) => Promise<RouteResponse<R>>;

export type RouteTable = Record<string, Route>;

/** One handler for each route of `Table`. `Caller` is what authentication adds. */
export type Handlers<Table extends RouteTable, Caller> = {
  [Name in keyof Table]: Handler<Table[Name], Caller>;
};

export type PublicHandlers = Handlers<
  typeof publicRoutes,
  { bearerToken: string | undefined }
>;
export type BorrowerHandlers = Handlers<
  typeof borrowerRoutes,
  { userId: string }
>;
export type BackOfficeHandlers = Handlers<typeof backOfficeRoutes, object>;
