import { backOfficeRoutes, borrowerRoutes, publicRoutes } from '@lunas/core';
import {
  BACKOFFICE_API_KEY,
  createRouteClient,
  queryDatabase,
  startCluster,
} from '@lunas/dev/backend';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PROFILE, createEmail } from './support/accounts';
import { submitApplication } from './support/applications';
import { startTestCluster } from './support/backend';
import { startFaultProxy } from './support/faultProxy';
import { getOutcome } from './support/http';
import { WALLET, createLoanStartingToday, startPayment } from './support/loans';

const runProgram = promisify(execFile);

let cluster;
let server;
let loan;
let document;
let photo;
let dump;
let secrets;

// Takes a dump while a sign-in code and a wallet token are waiting in jobs.
beforeAll(async () => {
  cluster = await startCluster();
  const proxies = [
    await startFaultProxy(cluster.inbox.url),
    await startFaultProxy(cluster.gateway.url),
  ];
  server = await cluster.startServer({
    SMTP_URL: proxies[0].url,
    WALLET_GATEWAY_URL: proxies[1].url,
    LOG_LEVEL: 'debug',
  });
  const email = createEmail();
  const { client, tokens } = await server.signIn(email);
  [document] = (await submitApplication(client)).documents;
  photo = await server.backOffice.call(backOfficeRoutes.getDocument, {
    params: document,
  });
  loan = await createLoanStartingToday(server, email);
  await server.backOffice.call(backOfficeRoutes.confirmPayment, {
    params: await startPayment(client, loan),
    body: { paidAt: new Date().toISOString() },
  });

  proxies.forEach((proxy) => proxy.startFault('malformed'));
  await startPayment(client, loan, WALLET);
  await client.call(publicRoutes.requestCode, { body: { email } });
  loan = await client.call(borrowerRoutes.getLoan, { params: loan });
  ({ stdout: dump } = await runProgram('pg_dump', [
    '--no-owner',
    cluster.databaseUrl,
  ]));
  proxies.forEach((proxy) => proxy.endFault());

  const code = await cluster.inbox.waitForCode(email);
  await client.call(publicRoutes.verifyCode, { body: { email, code } });
  const photoStart = Buffer.from(photo.subarray(0, 30));
  secrets = {
    // Six digits also occur in times, durations and process ids.
    code: new RegExp(`(?<![\\w.]|"pid":)${code}(?!\\w)`),
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
    apiKey: BACKOFFICE_API_KEY,
    walletToken: WALLET.walletToken,
    idNumber: PROFILE.idNumber,
    photoAsHex: photoStart.toString('hex'),
    photoAsBase64: photoStart.toString('base64'),
  };
  return () => Promise.all(proxies.map((proxy) => proxy.close()));
});
afterAll(() => cluster.close());

function listLeakedSecrets(text) {
  return Object.entries(secrets)
    .filter(([, secret]) =>
      secret instanceof RegExp ? secret.test(text) : text.includes(secret)
    )
    .map(([name]) => name);
}

describe('a database dump', () => {
  test('holds no ID number, code, token or readable photo', () => {
    expect(dump).toMatch(/encryptedMail/);
    expect(dump).toMatch(/encryptedToken/);
    expect(listLeakedSecrets(dump)).toEqual([]);
  });

  test('restored into an empty database serves the same loans and photos', async () => {
    const restoredCluster = await startTestCluster();
    const restore = runProgram('psql', [
      '--no-psqlrc',
      '--set=ON_ERROR_STOP=1',
      restoredCluster.databaseUrl,
    ]);
    restore.child.stdin.end(dump);
    await restore;
    restoredCluster.gateway.setMode('hold');
    const { url, backOffice } = await restoredCluster.startServer();

    const { accountNumber, history, instalments, pendingPayment } = loan;
    expect(
      await createRouteClient(url, secrets.accessToken).call(
        borrowerRoutes.getLoan,
        { params: loan }
      )
    ).toMatchObject({
      accountNumber,
      history,
      instalments,
      pendingPayment,
    });
    expect(
      await backOffice.call(backOfficeRoutes.getDocument, { params: document })
    ).toEqual(photo);
  });
});

describe('the log', () => {
  test('holds no ID number, code, token or readable photo', async () => {
    const log = await server.readLog();
    expect(log).toContain('"path":"/profile"');
    expect(listLeakedSecrets(log)).toEqual([]);
  });

  test("reports a failed query without the query's values", async () => {
    const email = 'refused-by-constraint@example.com';
    await queryDatabase(
      cluster.databaseUrl,
      `alter table users add constraint test_fault check (email <> '${email}')`
    );
    expect(await getOutcome(createLoanStartingToday(server, email))).toBe(
      'internal_error'
    );

    await expect.poll(server.readLog).toContain('test_fault');
    expect(await server.readLog()).not.toContain(email);
  });
});

test('a server with another DATA_KEY refuses to start', async () => {
  await expect(
    cluster.startServer({ DATA_KEY: Buffer.alloc(32, 1).toString('base64') })
  ).rejects.toThrow('DATA_KEY is not the key');
});
