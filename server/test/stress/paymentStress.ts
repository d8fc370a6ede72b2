import { backOfficeRoutes } from '@lunas/core';
import { createRouteClient, startCluster } from '@lunas/dev/backend';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createEmail } from '../support/accounts';
import {
  expireJobLocks,
  terminateConnections,
} from '../support/databaseFaults';
import { repeatCall } from '../support/http';
import {
  WALLET,
  createLoanStartingToday,
  getTransactionStatus,
  startPayment,
} from '../support/loans';
import { verifyRecords } from './verification';

/** Each round makes one payment on each loan, all at once. */
const LOAN_COUNT = 20;
const RETRY_DELAY_MS = 50;
const RETRY_TIMEOUT_MS = 90_000;

const roundArbitrary = fc.record({
  killDelayMs: fc.nat(250),
  disconnectDelayMs: fc.nat(250),
  payments: fc.array(
    fc.record({
      method: fc.constantFrom('bank_transfer', 'wallet', 'cash'),
      amount: fc.integer({ min: 1_00, max: 150_00 }),
    }),
    { minLength: LOAN_COUNT, maxLength: LOAN_COUNT }
  ),
});

/** Retries `send` on alternating servers until it succeeds or gets a 4xx. */
async function sendWithRetries(run, send, firstServerIndex = 0) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (let index = firstServerIndex; ; index++) {
    const { url, backOffice } = run.servers[index % 2];
    try {
      return await send({
        backOffice,
        borrower: createRouteClient(url, run.accessToken),
      });
    } catch (error) {
      if (error.status < 500 || Date.now() > deadline) {
        throw error;
      }
      run.retryCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Sends one request to both servers at once; both must return the same payment. */
async function sendDuplicated(run, send) {
  const [first, second] = await Promise.all(
    repeatCall(2, (index) => sendWithRetries(run, send, index))
  );
  assert.equal(first.id, second.id);
  return first;
}

async function waitUntilResolved(run, payment) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  const getStatus = ({ borrower }) => getTransactionStatus(borrower, payment);
  while ((await sendWithRetries(run, getStatus, 1)) === 'pending') {
    assert.ok(
      Date.now() < deadline,
      `Payment id=${payment.id} is still pending`
    );
    await sleep(4 * RETRY_DELAY_MS);
  }
}

async function makePayment(run, loan, { method, amount }) {
  const idempotencyKey = randomUUID();
  const paidAt = new Date().toISOString();
  if (method === 'cash') {
    const request = {
      params: loan,
      body: { method, amount, paidAt },
      idempotencyKey,
    };
    return sendDuplicated(run, ({ backOffice }) =>
      backOffice.call(backOfficeRoutes.recordPayment, request)
    );
  }

  const body = { option: 'custom', amount, ...(method === 'wallet' && WALLET) };
  const payment = await sendDuplicated(run, ({ borrower }) =>
    startPayment(borrower, loan, body, idempotencyKey)
  );
  if (method === 'wallet') {
    await waitUntilResolved(run, payment);
    return { ...payment, paidAt: payment.createdAt };
  }
  return sendDuplicated(run, ({ backOffice }) =>
    backOffice.call(backOfficeRoutes.confirmPayment, {
      params: payment,
      body: { paidAt },
    })
  );
}

/** Kills and restarts server 0, and terminates both servers' database connections. */
async function injectFaults({ cluster, servers }, round) {
  await Promise.all([
    sleep(round.killDelayMs).then(() => servers[0].stop('SIGKILL')),
    sleep(round.disconnectDelayMs).then(() =>
      terminateConnections(cluster.databaseUrl)
    ),
  ]);
  servers[0] = await cluster.startServer();
  await expireJobLocks(cluster.databaseUrl);
}

/** Makes `paymentCount` payments under faults, and throws if any record is wrong. */
export async function runPaymentStress({ paymentCount, seed }) {
  const rounds = fc.sample(fc.noBias(roundArbitrary), {
    seed,
    numRuns: paymentCount / LOAN_COUNT,
  });
  const cluster = await startCluster();
  try {
    const servers = await Promise.all(
      repeatCall(2, () => cluster.startServer())
    );
    const email = createEmail();
    const { accessToken } = (await servers[0].signIn(email)).tokens;
    const loans = await Promise.all(
      repeatCall(LOAN_COUNT, (index) =>
        createLoanStartingToday(servers[index % 2], email)
      )
    );
    const run = { cluster, servers, accessToken, retryCount: 0 };

    const acknowledged = [];
    for (const round of rounds) {
      const [payments] = await Promise.all([
        Promise.allSettled(
          loans.map((loan, index) =>
            makePayment(run, loan, round.payments[index])
          )
        ),
        injectFaults(run, round),
      ]);
      for (const { reason, value } of payments) {
        assert.ifError(reason);
        acknowledged.push(value);
      }
    }

    // Server 1 is never restarted, so this also shows that it survived.
    await verifyRecords({ cluster, server: servers[1], loans, acknowledged });
    return {
      paymentCount: acknowledged.length,
      killCount: rounds.length,
      retryCount: run.retryCount,
    };
  } finally {
    await cluster.close();
  }
}
