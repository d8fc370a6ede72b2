import { backOfficeRoutes, borrowerRoutes, publicRoutes } from '@lunas/core';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { isAuditedRoute } from '../audit/audit';
import {
  authenticateBackOffice,
  createBorrowerAuthenticator,
} from '../auth/authenticate';
import type { Context } from '../context';
import { ApiError } from '../errors';
import {
  backOfficeHandlers,
  borrowerHandlers,
  publicHandlers,
} from '../routes';
import type { Settings } from '../settings';
import { handleError } from './errorHandler';
import { buildOpenApiDocument } from './openApi';
import { registerRoutes } from './registerRoutes';

export function createApp(context: Context, settings: Settings): Express {
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  // Otherwise /BackOffice would pass a proxy rule that blocks /backoffice.
  app.enable('case sensitive routing');
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(
    pinoHttp({
      logger: context.logger,
      // The default serializers log every header, the bearer token included.
      wrapSerializers: false,
      serializers: {
        req: ({ id, method, path }: Request) => ({ id, method, path }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    })
  );
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  registerRoutes(app, context, {
    routes: borrowerRoutes,
    handlers: borrowerHandlers,
    authenticate: createBorrowerAuthenticator(context),
  });
  registerRoutes(app, context, {
    routes: publicRoutes,
    handlers: publicHandlers,
    authenticate: (bearerToken) => ({ bearerToken }),
  });
  registerRoutes(app, context, {
    routes: backOfficeRoutes,
    handlers: backOfficeHandlers,
    authenticate: (token) =>
      authenticateBackOffice(settings.BACKOFFICE_API_KEY, token),
    isAudited: isAuditedRoute,
  });

  const openApiDocument = buildOpenApiDocument();
  app.get('/openapi.json', (_request, response) => {
    response.json(openApiDocument);
  });

  app.use(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  app.use(handleError);
  return app;
}
