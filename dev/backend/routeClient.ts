import {
  buildRoutePath,
  errorSchema,
  type ErrorCode,
  type FieldErrors,
  type Route,
  type RouteParams,
  type RouteQuery,
  type RouteResponse,
} from '@lunas/core';
import { createEncoder } from '@lunas/server';
import { randomUUID } from 'node:crypto';
import type * as z from 'zod';

/** The decoded body, in which a field that has a default may be left out. */
type BodyInput<R extends Route> = R['body'] extends z.ZodType
  ? z.input<R['body']>
  : undefined;

interface CallOptions<R extends Route> {
  params?: RouteParams<R>;
  query?: Partial<RouteQuery<R>>;
  body?: BodyInput<R>;
  /** The image of a multipart route. */
  file?: Uint8Array;
  /** Defaults to a random key on a route that requires one. */
  idempotencyKey?: string;
}

/** Calls the routes of core's tables with decoded values: cents and basis points. */
export interface RouteClient {
  call<R extends Route>(
    route: R,
    options?: CallOptions<R>
  ): Promise<RouteResponse<R>>;
}

export class RouteError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: FieldErrors | undefined;

  constructor(route: Route, status: number, body: unknown) {
    const { code, message, fields } = errorSchema.parse(body);
    super(
      `${route.method.toUpperCase()} ${route.path}: ${status} ${code}: ${message}`
    );
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

async function readResponse(
  route: Route,
  response: Response
): Promise<unknown> {
  if (!response.ok) {
    throw new RouteError(route, response.status, await response.json());
  }
  return typeof route.response === 'string'
    ? new Uint8Array(await response.arrayBuffer())
    : route.response.parse(await response.json());
}

function listDefinedEntries(values: object = {}): [string, string][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
}

function encodeBody<R extends Route>(
  route: R,
  { body, file }: CallOptions<R>
): FormData | Blob | undefined {
  if (!route.body || !body) {
    return undefined;
  }
  if (!file) {
    const json = JSON.stringify(createEncoder(route.body)(body));
    return new Blob([json], { type: 'application/json' });
  }
  const form = new FormData();
  for (const [name, value] of listDefinedEntries(body)) {
    form.set(name, value);
  }
  form.set(
    'file',
    new Blob([new Uint8Array(file)], { type: 'image/jpeg' }),
    'photo.jpg'
  );
  return form;
}

export function createRouteClient(
  baseUrl: string,
  bearerToken?: string
): RouteClient {
  return {
    async call<R extends Route>(route: R, options: CallOptions<R> = {}) {
      const url = new URL(
        buildRoutePath(route, { ...options.params }),
        baseUrl
      );
      url.search = String(
        new URLSearchParams(listDefinedEntries(options.query))
      );
      const headers = new Headers();
      if (bearerToken) {
        headers.set('Authorization', `Bearer ${bearerToken}`);
      }
      if (route.requiresIdempotencyKey) {
        headers.set('Idempotency-Key', options.idempotencyKey ?? randomUUID());
      }
      const response = await fetch(url, {
        method: route.method.toUpperCase(),
        headers,
        body: encodeBody(route, options),
      });
      return (await readResponse(route, response)) as RouteResponse<R>;
    },
  };
}
