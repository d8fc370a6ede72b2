import { BACKOFFICE_API_KEY, startCluster } from '@lunas/dev/backend';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createEmail } from './support/accounts';
import { OPERATIONS, createOperationSender } from './support/operations';

let cluster;
let sender;
let otherBorrowerToken;

beforeAll(async () => {
  cluster = await startCluster();
  const server = await cluster.startServer();
  sender = await createOperationSender(server);
  otherBorrowerToken = (await server.signIn(createEmail())).tokens.accessToken;
});
afterAll(() => cluster.close());

test('only health, the lender and sign-in are public', () => {
  const paths = OPERATIONS.filter(({ group }) => group === 'public').map(
    ({ path }) => path
  );
  expect(paths).toEqual([
    '/health',
    '/lender',
    '/auth/request',
    '/auth/verify',
    '/auth/refresh',
    '/auth/sign-out',
  ]);
});

describe.each(OPERATIONS.filter(({ group }) => group !== 'public'))(
  '$title',
  (operation) => {
    test('refuses a request without a token', async () => {
      const response = await sender.sendOperation(operation, { token: null });
      expect(response).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    });

    test('refuses each other kind of token', async () => {
      const { accessToken, refreshToken } = sender.tokens;
      const otherGroupToken =
        operation.group === 'borrower' ? BACKOFFICE_API_KEY : accessToken;
      for (const token of [otherGroupToken, refreshToken]) {
        const { status } = await sender.sendOperation(operation, { token });
        expect(status).toBe(401);
      }
    });
  }
);

test.each(
  OPERATIONS.filter(
    ({ group, path }) =>
      group === 'borrower' && (path.includes('{id}') || path === '/payments')
  )
)("$title answers 404 for another borrower's id", async (operation) => {
  const response = await sender.sendOperation(operation, {
    token: otherBorrowerToken,
  });
  const ownerResponse = await sender.sendOperation(operation);

  expect(response.status).toBe(404);
  expect([200, 409]).toContain(ownerResponse.status);
});

test.each(
  OPERATIONS.filter(
    ({ group, queryNames }) =>
      group === 'borrower' && queryNames.includes('cursor')
  )
)("$title lists nothing of another borrower's", async (operation) => {
  const query = `loanId=${sender.validBodies.createPayment.loanId}`;
  const response = await sender.sendOperation(operation, {
    query,
    token: otherBorrowerToken,
  });
  const ownerResponse = await sender.sendOperation(operation, { query });

  expect(response.body.items).toEqual([]);
  expect(ownerResponse.body.items).not.toEqual([]);
});
