import { startCluster } from '@lunas/dev/backend';
import { afterAll, beforeAll, describe, test } from 'vitest';
import { createEmail, signInBorrower } from './support/accounts';
import { startFaultProxy } from './support/faultProxy';
import { sendRequest } from './support/http';
import {
  WALLET,
  createLoanStartingToday,
  getTransactionStatus,
  startPayment,
} from './support/loans';

const borrowerEmail = createEmail();
let cluster;
let smtpProxy;
let gatewayProxy;
let server;
let borrower;

beforeAll(async () => {
  cluster = await startCluster();
  smtpProxy = await startFaultProxy(cluster.inbox.url);
  gatewayProxy = await startFaultProxy(cluster.gateway.url);
  server = await cluster.startServer({
    SMTP_URL: smtpProxy.url,
    WALLET_GATEWAY_URL: gatewayProxy.url,
  });
  borrower = await signInBorrower(server, borrowerEmail);
});
afterAll(async () => {
  await cluster.close();
  await Promise.all([smtpProxy.close(), gatewayProxy.close()]);
});

// Each pair runs concurrently, because both tests wait for timeouts and retries.
describe.each(['down', 'stalled', 'malformed'])(
  'after fault mode %s',
  (mode) => {
    test.concurrent('queued mail is delivered', async ({ expect }) => {
      const email = createEmail();
      smtpProxy.startFault(mode);
      await sendRequest(server, 'post', '/auth/request', { body: { email } });
      await expect.poll(smtpProxy.countFailedConnections).toBeGreaterThan(0);

      smtpProxy.endFault();
      expect(await cluster.inbox.waitForCode(email)).toMatch(/^\d{6}$/);
    });

    test.concurrent('a wallet payment is charged once', async ({ expect }) => {
      const loan = await createLoanStartingToday(server, borrowerEmail);
      const earlierChargeCount = cluster.gateway.listCharges().length;
      gatewayProxy.startFault(mode);
      const payment = await startPayment(borrower, loan, WALLET);
      await expect.poll(gatewayProxy.countFailedConnections).toBeGreaterThan(0);
      expect(await getTransactionStatus(borrower, payment)).toBe('pending');

      gatewayProxy.endFault();
      await expect
        .poll(() => getTransactionStatus(borrower, payment))
        .toBe('succeeded');
      expect(
        cluster.gateway.listCharges().slice(earlierChargeCount)
      ).toMatchObject([{ id: payment.id }]);
    });
  }
);
