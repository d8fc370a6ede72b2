import { moneySchema, noteSchema, type Cents } from '@lunas/core';
import * as z from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

const chargeSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  // An unusable reason must not hide a final status.
  reason: noteSchema.min(1).optional().catch(undefined),
});
export type Charge = z.output<typeof chargeSchema>;

interface ChargeRequest {
  /** The transaction's id. The gateway charges each id at most once. */
  id: string;
  amount: Cents;
  reference: string;
  token: string;
}

/** Each call throws when the outcome is unknown, which is not a failed charge. */
export interface WalletGateway {
  createCharge(request: ChargeRequest): Promise<Charge>;
  /** Returns null if the gateway has no charge with this `id`. */
  findCharge(id: string): Promise<Charge | null>;
}

/** Errors quote no part of the body, which could echo the wallet token. */
async function readCharge(response: Response, id: string): Promise<Charge> {
  const body: unknown = await response.json().catch(() => undefined);
  const { data: charge } = chargeSchema.safeParse(body);
  if (!response.ok || charge?.id !== id) {
    throw new Error(
      `Invalid gateway response for charge id=${id}: status=${response.status}`
    );
  }
  return charge;
}

export function createWalletGateway(
  baseUrl: URL,
  apiKey: string | undefined
): WalletGateway {
  const chargesUrl = `${baseUrl.href.replace(/\/$/, '')}/charges`;

  function sendRequest(url: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (apiKey) {
      headers.set('Authorization', `Bearer ${apiKey}`);
    }
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return fetch(url, { ...init, headers, signal, redirect: 'error' });
  }

  return {
    async createCharge({ id, amount, reference, token }) {
      const response = await sendRequest(chargesUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': id },
        body: JSON.stringify({
          id,
          amount: moneySchema.encode(amount),
          currency: 'SGD',
          reference,
          token,
        }),
      });
      return readCharge(response, id);
    },

    async findCharge(id) {
      const response = await sendRequest(`${chargesUrl}/${id}`);
      if (response.status === 404) {
        await response.body?.cancel();
        return null;
      }
      return readCharge(response, id);
    },
  };
}
