import { buildRoutePath, type Route } from '@lunas/core';
import type { Express, Request, Response } from 'express';
import { runAudited } from '../audit/audit';
import type { Context } from '../context';
import { createEncoder } from './encoder';
import type { Handlers, RouteTable } from './handlers';
import { readRouteInput } from './input';

interface RouteGroup<Table extends RouteTable, Caller> {
  routes: Table;
  handlers: Handlers<Table, Caller>;
  /** Throws a 401, or returns what the handlers learn about the caller. */
  authenticate(bearerToken: string | undefined): Caller | Promise<Caller>;
  isAudited?(route: Route): boolean;
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

function createResultSender(
  route: Route
): (response: Response, result: unknown) => void {
  const { response: format } = route;
  const status = route.createsResource ? 201 : 200;
  if (typeof format === 'string') {
    return (response, result) => response.type(format).send(result);
  }
  const encode = createEncoder(format);
  return (response, result) => response.status(status).json(encode(result));
}

/**
 * Serves each route of a table: authenticates before reading the body,
 * decodes the input, calls the handler and encodes its result.
 */
export function registerRoutes<Table extends RouteTable, Caller>(
  app: Express,
  context: Context,
  group: RouteGroup<Table, Caller>
): void {
  for (const name in group.routes) {
    const route = group.routes[name] as Table[typeof name];
    const handler = group.handlers[name];
    const sendResult = createResultSender(route);
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const method: Route['method'] = route.method;

    app[method](expressPath, async (request, response) => {
      const caller = await group.authenticate(getBearerToken(request));
      const input = {
        ...(await readRouteInput(route, request, response)),
        ...caller,
      };
      const result = group.isAudited?.(route)
        ? await runAudited(
            context,
            {
              action: name,
              path: buildRoutePath(route, request.params),
              ipAddress: input.ipAddress,
            },
            (tx) => handler(tx, input)
          )
        : await handler(context, input);
      sendResult(response, result);
    });
  }
}
