import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { createOnce } from '../http/idempotency';
import { toTransactionResponse } from '../transactions/response';
import { loadTransaction } from '../transactions/store';
import { recordPayment, recordRefund } from './external';
import {
  cancelTransfer,
  confirmPayment,
  failPayment,
  reversePayment,
} from './resolution';
import { startPayment } from './start';

export const borrowerHandlers = {
  async createPayment(context, input) {
    const payment = await createOnce(context, input, {
      create: (tx, id) => startPayment(tx, input.userId, { ...input.body, id }),
      load: loadTransaction,
    });
    return toTransactionResponse(context, payment);
  },

  async cancelTransfer(context, { params, userId }) {
    const payment = await cancelTransfer(context, { id: params.id, userId });
    return toTransactionResponse(context, payment);
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  async recordPayment(context, input) {
    const payment = await createOnce(context, input, {
      create: (tx, id) =>
        recordPayment(tx, input.params.id, { ...input.body, id }),
      load: loadTransaction,
    });
    return toTransactionResponse(context, payment);
  },

  async recordRefund(context, input) {
    const refund = await createOnce(context, input, {
      create: (tx, id) =>
        recordRefund(tx, input.params.id, { ...input.body, id }),
      load: loadTransaction,
    });
    return toTransactionResponse(context, refund);
  },

  async confirmPayment(context, { params, body }) {
    const payment = await confirmPayment(context, params.id, body);
    return toTransactionResponse(context, payment);
  },

  async failPayment(context, { params, body }) {
    const payment = await failPayment(context, params.id, body.reason);
    return toTransactionResponse(context, payment);
  },

  async reversePayment(context, { params, body }) {
    const payment = await reversePayment(context, params.id, body.reason);
    return toTransactionResponse(context, payment);
  },
} satisfies Partial<BackOfficeHandlers>;
