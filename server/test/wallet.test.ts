import { borrowerRoutes } from '@lunas/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpBackend } from './support/backend';
import { getOutcome } from './support/http';
import {
  WALLET,
  callWithReason,
  getTransactionStatus,
  openLoan,
} from './support/loans';

const backend = setUpBackend();
let loan;

beforeEach(async () => {
  loan = await openLoan(backend, '2027-02-15');
});

async function waitForStatus(payment, status) {
  await expect
    .poll(() => getTransactionStatus(loan.borrower, payment))
    .toBe(status);
}

test("the gateway is asked for the amount under the transaction's id", async () => {
  const payment = await loan.startPayment(WALLET);
  await waitForStatus(payment, 'succeeded');
  expect(backend.gateway.listCharges()).toContainEqual({
    id: payment.id,
    amount: 470.73,
    currency: 'SGD',
    reference: payment.reference,
    token: WALLET.walletToken,
    status: 'succeeded',
  });
});

test("a declined charge fails the payment with the gateway's reason", async () => {
  backend.gateway.setMode('decline');
  await waitForStatus(await loan.startPayment(WALLET), 'failed');
  expect(await loan.listTransactions({ type: 'payment' })).toMatchObject([
    { failureKind: 'declined', reason: 'Your bank declined the card.' },
  ]);
});

describe('a charge that the gateway holds', () => {
  let payment;

  async function findRetryPayload() {
    const [job] = await backend.query(
      `select payload from graphile_worker._private_jobs
       where payload->>'paymentId' = $1 and payload->>'attemptCount' <> '0'`,
      [payment.id]
    );
    return job?.payload;
  }

  beforeEach(async () => {
    backend.gateway.setMode('hold');
    payment = await loan.startPayment(WALLET);
    await expect.poll(findRetryPayload).toBeDefined();
  });

  test('is polled without keeping the wallet token', async () => {
    expect(Object.keys(await findRetryPayload())).toEqual([
      'paymentId',
      'attemptCount',
    ]);
  });

  test('earns no late fee by succeeding after the due date', async () => {
    await loan.advanceClock('2027-02-17');
    backend.gateway.setMode('approve');
    await waitForStatus(payment, 'succeeded');
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'active',
      overdueTotal: 0,
    });
  });

  test('cannot be cancelled by the borrower', async () => {
    const call = loan.borrower.call(borrowerRoutes.cancelTransfer, {
      params: payment,
    });
    expect(await getOutcome(call)).toBe('invalid_state');
  });

  test('is credited if it succeeds after the back office failed it', async () => {
    await callWithReason(backend, 'failPayment', payment);
    backend.gateway.setMode('approve');
    await waitForStatus(payment, 'succeeded');
    expect((await loan.fetchLoan()).outstandingPrincipal).toBe(9_629_27);
  });
});
