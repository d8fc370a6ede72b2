import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import {
  backOfficeRoutes,
  borrowerRoutes,
  errorSchema,
  publicRoutes,
  type Route,
} from '@lunas/core';
import * as z from 'zod';
import type { RouteTable } from './handlers';
import { idempotencyHeadersSchema } from './input';

interface DocumentedGroup {
  /** Also the name of the group's security scheme. */
  tag: string;
  routes: RouteTable;
  tokenDescription?: string;
}

const GROUPS: DocumentedGroup[] = [
  { tag: 'public', routes: publicRoutes },
  {
    tag: 'borrower',
    routes: borrowerRoutes,
    tokenDescription: "A borrower's access token",
  },
  {
    tag: 'backOffice',
    routes: backOfficeRoutes,
    tokenDescription: 'The BACKOFFICE_API_KEY setting',
  },
];

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({
  body,
  isMultipart,
}: Route): ZodRequestBody | undefined {
  if (!body) {
    return undefined;
  }
  return {
    required: !body.safeParse({}).success,
    content: isMultipart
      ? {
          'multipart/form-data': {
            schema: body.extend({ file: binarySchema }),
          },
        }
      : { 'application/json': { schema: body } },
  };
}

function describeContent(format: Route['response']): ZodContentObject {
  return typeof format === 'string'
    ? { [format]: { schema: binarySchema } }
    : { 'application/json': { schema: format } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    request: {
      params: route.params,
      query: route.query,
      headers: route.requiresIdempotencyKey && idempotencyHeadersSchema,
      body: describeBody(route),
    },
    responses: {
      [route.createsResource ? 201 : 200]: {
        description: 'Success',
        content: describeContent(route.response),
      },
      default: { description: 'Error', content: describeContent(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  for (const { tag, routes, tokenDescription } of GROUPS) {
    if (tokenDescription) {
      registry.registerComponent('securitySchemes', tag, {
        type: 'http',
        scheme: 'bearer',
        description: tokenDescription,
      });
    }
    for (const [name, route] of Object.entries(routes)) {
      registry.registerPath({
        ...describeRoute(route),
        operationId: `${tag}_${name}`,
        tags: [tag],
        security: tokenDescription ? [{ [tag]: [] }] : [],
      });
    }
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Lunas API',
      version: '1.0.0',
      description:
        'Money is in Singapore dollars and rates are in percent, each with at most two decimals.',
    },
  });
}
