import {
  backOfficeRoutes,
  borrowerRoutes,
  loanSchema,
  publicRoutes,
} from '@lunas/core';
import { BACKOFFICE_API_KEY } from '@lunas/dev/backend';
import { expect, test } from 'vitest';
import { setUpBackend } from './support/backend';
import { sendRequest } from './support/http';
import { createLoan, openLoan } from './support/loans';

const backend = setUpBackend();
const token = BACKOFFICE_API_KEY;

test("the lender's particulars come from the settings", async () => {
  const { body } = await sendRequest(backend, 'get', '/lender');
  expect(body).toMatchObject({
    name: 'Example Credit Pte. Ltd.',
    uen: '202600000A',
    paymentMethods: ['wallet', 'bank_transfer'],
  });
});

test('the OpenAPI document describes every route of the contract', async () => {
  const { body } = await sendRequest(backend, 'get', '/openapi.json');
  const routes = [publicRoutes, borrowerRoutes, backOfficeRoutes].flatMap(
    Object.values
  );
  for (const { path, method, summary } of routes) {
    expect(body.paths[path][method].summary).toBe(summary);
  }
});

test('money is in dollars and rates are in percent on the wire', async () => {
  const { id } = await createLoan(backend);
  const { body } = await sendRequest(
    backend,
    'get',
    `/backoffice/loans/${id}`,
    { token }
  );
  expect(body).toMatchObject({
    principal: 10000,
    annualRate: 12,
    nextInstalmentAmount: 470.73,
  });
});

test("a response equals the schema's own encoding, with no other property", async () => {
  const loan = await openLoan(backend, '2027-03-20');
  await loan.recordCash(100_01);
  await loan.startPayment({ option: 'custom', amount: 5_00 });
  const { body } = await sendRequest(
    backend,
    'get',
    `/backoffice/loans/${loan.id}`,
    { token }
  );
  expect(body).toStrictEqual(loanSchema.encode(loanSchema.parse(body)));
});

test('creating money without an Idempotency-Key is refused', async () => {
  const { id } = await createLoan(backend);
  const response = await sendRequest(
    backend,
    'post',
    `/backoffice/loans/${id}/payments`,
    {
      token,
      headers: { 'Idempotency-Key': '' },
      body: { amount: 10, method: 'cash', paidAt: backend.getTimestamp() },
    }
  );
  expect(response.status).toBe(422);
  expect(response.body.fields).toHaveProperty('Idempotency-Key');
});

test('an unknown route is a JSON 404', async () => {
  expect(await sendRequest(backend, 'get', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('a back-office path in another case is not served', async () => {
  const { status } = await sendRequest(backend, 'get', '/BackOffice/loans', {
    token,
  });
  expect(status).toBe(404);
});

test('responses may not be cached', async () => {
  const { headers } = await sendRequest(backend, 'get', '/backoffice/loans', {
    token,
  });
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('an empty query parameter is the same as an absent one', async () => {
  const loan = await createLoan(backend);
  const { body } = await sendRequest(
    backend,
    'get',
    `/backoffice/transactions?status=&reference=&cursor=&limit=&loanId=${loan.id}`,
    { token }
  );
  expect(body.items).toMatchObject([{ type: 'disbursement' }]);
});

test("a loan's uid leads to contact details and nothing else", async () => {
  const { uid } = await createLoan(backend, { email: 'walk-in@example.com' });
  const { body } = await sendRequest(
    backend,
    'get',
    `/backoffice/borrowers/${uid}`,
    { token }
  );
  expect(body).toEqual({
    uid,
    email: 'walk-in@example.com',
    fullName: null,
    phone: null,
  });
});
