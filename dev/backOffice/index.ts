import { backOfficeRoutes, type Route } from '@lunas/core';
import { closeHttpServer, listenHttp } from '@lunas/server';
import express, { type ErrorRequestHandler } from 'express';
import * as z from 'zod';
import { RouteError, type Backend, type GatewayMode } from '../backend';
import { PAYMENT_MODES, type PanelState, type PaymentMode } from './panelState';

const TRANSFER_DELAY_MS = 6_000;
const POLL_INTERVAL_MS = 1_000;
const LISTED_MESSAGE_COUNT = 5;

const GATEWAY_MODES: Record<PaymentMode, GatewayMode> = {
  confirm: 'approve',
  hold: 'hold',
  fail: 'decline',
};

interface BackOffice {
  url: string;
  close(): Promise<void>;
}

async function resolveTransfers(
  { backOffice }: Backend,
  mode: PaymentMode
): Promise<void> {
  const { items } = await backOffice.call(backOfficeRoutes.listTransactions, {
    query: { status: 'pending' },
  });
  const dueTransfers = items.filter(
    ({ method, createdAt }) =>
      method === 'bank_transfer' &&
      Date.now() - Date.parse(createdAt) >= TRANSFER_DELAY_MS
  );
  for (const { id } of dueTransfers) {
    if (mode === 'confirm') {
      await backOffice.call(backOfficeRoutes.confirmPayment, {
        params: { id },
        body: { paidAt: new Date().toISOString() },
      });
    } else if (mode === 'fail') {
      await backOffice.call(backOfficeRoutes.failPayment, {
        params: { id },
        body: {
          reason: 'No transfer with this reference reached our account.',
        },
      });
    }
  }
}

const sendError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next
) => {
  const fields =
    error instanceof RouteError ? Object.values(error.fields ?? {}) : [];
  response.status(400).send([error.message, ...fields].join('\n'));
};

/** Plays the lender's back office: resolves payments, and serves the panel. */
export async function startBackOffice(backend: Backend): Promise<BackOffice> {
  let paymentMode: PaymentMode = 'confirm';
  const timer = setInterval(
    () => resolveTransfers(backend, paymentMode).catch(console.error),
    POLL_INTERVAL_MS
  );

  // Seeding signs in too, and its codes are used up.
  const seedMessages = new Set(backend.inbox.listMessages());

  const app = express().use(express.json());
  app.get('/panel-api/state', (_request, response) => {
    response.json({
      paymentMode,
      messages: backend.inbox
        .listMessages()
        .filter((message) => !seedMessages.has(message))
        .slice(0, LISTED_MESSAGE_COUNT),
    } satisfies PanelState);
  });
  app.post('/panel-api/payment-mode', (request, response) => {
    paymentMode = z.enum(PAYMENT_MODES).parse(request.body.mode);
    backend.gateway.setMode(GATEWAY_MODES[paymentMode]);
    response.json({});
  });
  // The API key stays in this process; the panel names a route and sends its input.
  for (const [name, route] of Object.entries<Route>(backOfficeRoutes)) {
    app.post(`/panel-api/backoffice/${name}`, async (request, response) => {
      response.json(await backend.backOffice.call(route, request.body));
    });
  }
  app.use(sendError);

  const { server, url } = await listenHttp(app, '127.0.0.1', 0);
  return {
    url,
    close() {
      clearInterval(timer);
      return closeHttpServer(server);
    },
  };
}
