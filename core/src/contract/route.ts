import type * as z from 'zod';

/** One HTTP route. The server, the app's client and the OpenAPI document all read these. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With OpenAPI placeholders: `/loans/{id}`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is multipart: the fields of `body`, and an image named `file`. */
  isMultipart?: true;
  requiresIdempotencyKey?: true;
  /** Answers 201 instead of 200. */
  createsResource?: true;
  /** A JSON schema, or the media type of a binary response. */
  response: z.ZodType | 'application/pdf' | 'image/jpeg';
}

type Decoded<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export type RouteParams<R extends Route> = Decoded<R['params']>;
export type RouteQuery<R extends Route> = Decoded<R['query']>;
export type RouteBody<R extends Route> = Decoded<R['body']>;
export type RouteResponse<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : Uint8Array;

/** Fills the placeholders of `route.path` from `params`. */
export function buildRoutePath(
  route: Route,
  params: Record<string, unknown> = {}
): string {
  return route.path.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(params[name]))
  );
}
