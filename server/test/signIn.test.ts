import { borrowerRoutes, publicRoutes } from '@lunas/core';
import { createRouteClient } from '@lunas/dev/backend';
import { expect, test } from 'vitest';
import { createEmail, getWrongCode, signInBorrower } from './support/accounts';
import { setUpBackend } from './support/backend';
import { getOutcome, repeatCall, sendRequest } from './support/http';
import { createLoan } from './support/loans';

const backend = setUpBackend();

function requestCode(email) {
  return sendRequest(backend, 'post', '/auth/request', { body: { email } });
}

async function receiveCode(email = createEmail()) {
  await requestCode(email);
  return { email, code: await backend.inbox.waitForCode(email) };
}

function verifyCode(body) {
  return getOutcome(
    createRouteClient(backend.url).call(publicRoutes.verifyCode, { body })
  );
}

function guessWrongly({ email, code }, count) {
  return Promise.all(
    repeatCall(count, () => verifyCode({ email, code: getWrongCode(code) }))
  );
}

test('isNew is true on the first sign-in only', async () => {
  const email = createEmail();
  expect((await backend.signIn(email)).tokens.isNew).toBe(true);
  expect((await backend.signIn(email)).tokens.isNew).toBe(false);
});

test('a walk-in customer is new on the first sign-in', async () => {
  const email = createEmail();
  await createLoan(backend, { email });
  expect((await backend.signIn(email)).tokens.isNew).toBe(true);
});

test('the case and outer spaces of an address do not matter', async () => {
  const email = createEmail();
  const { uid } = await createLoan(backend, { email });
  const borrower = await signInBorrower(backend, `  ${email.toUpperCase()} `);
  expect(await borrower.call(borrowerRoutes.getProfile)).toMatchObject({
    uid,
    email,
  });
});

test('the response does not show whether an address is known', async () => {
  const email = createEmail();
  await backend.signIn(email);
  const known = await requestCode(email);
  const unknown = await requestCode(createEmail());
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('a wrong code is code_invalid', async () => {
  expect(await guessWrongly(await receiveCode(), 1)).toEqual(['code_invalid']);
});

test("one address's code does not sign in another", async () => {
  const { code } = await receiveCode();
  expect(await verifyCode({ email: createEmail(), code })).toBe('code_invalid');
});

test('a used code is code_expired', async () => {
  const credentials = await receiveCode();
  await verifyCode(credentials);
  expect(await verifyCode(credentials)).toBe('code_expired');
});

test.each([
  ['09:09:59', 'ok'],
  ['09:10:00', 'code_expired'],
])('a code sent at 09:00 and entered at %s is %s', async (time, expected) => {
  const credentials = await receiveCode();
  backend.setClock('2027-01-15', time);
  expect(await verifyCode(credentials)).toBe(expected);
});

test.each([
  [4, 'ok'],
  [5, 'code_expired'],
])('the right code after %i wrong attempts is %s', async (count, expected) => {
  const credentials = await receiveCode();
  await guessWrongly(credentials, count);
  expect(await verifyCode(credentials)).toBe(expected);
});

test('a new code replaces the previous one', async () => {
  const first = await receiveCode();
  const second = await receiveCode(first.email);
  expect(await verifyCode(first)).toBe('code_expired');
  expect(await verifyCode(second)).toBe('ok');
});

test('a sixth unused code within an hour is refused with Retry-After', async () => {
  const email = createEmail();
  await Promise.all(repeatCall(5, () => requestCode(email)));
  backend.setClock('2027-01-15', '09:40:00');
  const { status, headers } = await requestCode(email);
  expect([status, headers.get('Retry-After')]).toEqual([429, '1200']);
});

test('the limit on unused codes ends after an hour', async () => {
  const email = createEmail();
  await Promise.all(repeatCall(5, () => requestCode(email)));
  backend.setClock('2027-01-15', '10:00:00');
  expect((await requestCode(email)).status).toBe(200);
});

test('used codes do not count toward the hourly limit', async () => {
  const email = createEmail();
  for (let count = 0; count < 5; count++) {
    await backend.signIn(email);
  }
  expect((await requestCode(email)).status).toBe(200);
});
