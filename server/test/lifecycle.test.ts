import { publicRoutes } from '@lunas/core';
import { queryDatabase, startServerProcess } from '@lunas/dev/backend';
import { readdirSync } from 'node:fs';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createEmail, signInBorrower } from './support/accounts';
import { startTestCluster } from './support/backend';
import { expireJobLocks } from './support/databaseFaults';
import { startFaultProxy } from './support/faultProxy';
import { getFieldErrors, repeatCall } from './support/http';
import {
  WALLET,
  createLoanStartingToday,
  getTransactionStatus,
  startPayment,
} from './support/loans';

async function createBorrowerWithLoan(server, email = createEmail()) {
  const loan = await createLoanStartingToday(server, email);
  return { loan, borrower: await signInBorrower(server, email) };
}

test('missing settings stop the start with one message that names them all', async () => {
  const error = await startServerProcess({}).catch((reason) => reason);
  expect(error.message).toContain('exited with code 1');
  expect(error.message.match(/[A-Z_]+ is required/g)).toHaveLength(12);
});

test('two servers that start together migrate once', async () => {
  const cluster = await startTestCluster();
  await Promise.all(repeatCall(2, () => cluster.startServer()));
  const files = readdirSync(MIGRATIONS_DIRECTORY).filter((name) =>
    name.endsWith('.sql')
  );
  expect(
    await queryDatabase(
      cluster.databaseUrl,
      'select from drizzle.__drizzle_migrations'
    )
  ).toHaveLength(files.length);
});

test('without a gateway the wallet is not offered', async () => {
  const cluster = await startTestCluster();
  const { borrower, loan } = await createBorrowerWithLoan(
    await cluster.startServer({ WALLET_GATEWAY_URL: '' })
  );
  expect((await borrower.call(publicRoutes.getLender)).paymentMethods).toEqual([
    'bank_transfer',
  ]);
  expect(
    await getFieldErrors(startPayment(borrower, loan, WALLET))
  ).toHaveProperty('method');
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const cluster = await startTestCluster();
  const server = await cluster.startServer();
  const { borrower, loan } = await createBorrowerWithLoan(server);
  const lockHolder = new Client(cluster.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; select from loans for update');

  const payment = startPayment(borrower, loan);
  await expect
    .poll(() =>
      queryDatabase(
        cluster.databaseUrl,
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
      )
    )
    .toHaveLength(1);
  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.readLog).toContain('Draining');
  await lockHolder.end();

  expect(await payment).toMatchObject({ status: 'pending' });
  expect(await exitCode).toBe(0);
});

test('another server finishes the job of a server killed with SIGKILL', async () => {
  const email = createEmail();
  const cluster = await startTestCluster();
  const proxy = await startFaultProxy(cluster.gateway.url);
  onTestFinished(proxy.close);
  proxy.startFault('stalled');
  const server = await cluster.startServer({ WALLET_GATEWAY_URL: proxy.url });
  const { borrower, loan } = await createBorrowerWithLoan(server, email);
  const payment = await startPayment(borrower, loan, WALLET);
  await expect.poll(cluster.gateway.listCharges).toHaveLength(1);

  await server.stop('SIGKILL');
  const sameBorrower = await signInBorrower(await cluster.startServer(), email);
  await expireJobLocks(cluster.databaseUrl);

  await expect
    .poll(() => getTransactionStatus(sameBorrower, payment))
    .toBe('succeeded');
});
