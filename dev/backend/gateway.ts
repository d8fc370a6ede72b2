import { closeHttpServer, listenHttp } from '@lunas/server';
import express from 'express';
import * as z from 'zod';
import { WALLET_GATEWAY_KEY } from './environment';

const STATUS_BY_MODE = {
  approve: 'succeeded',
  decline: 'failed',
  hold: 'pending',
} as const;
export type GatewayMode = keyof typeof STATUS_BY_MODE;

const chargeRequestSchema = z.object({
  id: z.guid(),
  amount: z.number().positive(),
  currency: z.literal('SGD'),
  reference: z.string(),
  token: z.string().min(1),
});

interface Charge extends z.output<typeof chargeRequestSchema> {
  status: (typeof STATUS_BY_MODE)[GatewayMode];
}

export interface Gateway {
  url: string;
  /** Decides later charges, and those that `hold` has left pending. */
  setMode(mode: GatewayMode): void;
  /** Oldest first, with amounts in dollars. */
  listCharges(): Charge[];
  close(): Promise<void>;
}

function toChargeResponse({ id, status }: Charge): object {
  const reason =
    status === 'failed' ? 'Your bank declined the card.' : undefined;
  return { id, status, reason };
}

/** Starts a stand-in for the lender's wallet gateway on loopback, in `approve` mode. */
export async function startGateway(): Promise<Gateway> {
  const charges = new Map<string, Charge>();
  let currentMode: GatewayMode = 'approve';

  const app = express();
  app.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${WALLET_GATEWAY_KEY}`) {
      next();
    } else {
      response.sendStatus(401);
    }
  });
  app.post('/charges', express.json(), (request, response) => {
    const { data } = chargeRequestSchema.safeParse(request.body);
    if (!data) {
      response.sendStatus(400);
      return;
    }
    const charge = charges.get(data.id) ?? {
      ...data,
      status: STATUS_BY_MODE[currentMode],
    };
    charges.set(charge.id, charge);
    response.json(toChargeResponse(charge));
  });
  app.get('/charges/:id', (request, response) => {
    const charge = charges.get(request.params.id);
    if (charge) {
      response.json(toChargeResponse(charge));
    } else {
      response.sendStatus(404);
    }
  });
  const { server, url } = await listenHttp(app, '127.0.0.1', 0);

  return {
    url,
    setMode(mode) {
      currentMode = mode;
      for (const charge of charges.values()) {
        if (charge.status === 'pending') {
          charge.status = STATUS_BY_MODE[mode];
        }
      }
    },
    listCharges: () => [...charges.values()],
    close: () => closeHttpServer(server),
  };
}
