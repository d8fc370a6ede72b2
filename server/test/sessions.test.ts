import { borrowerRoutes, publicRoutes } from '@lunas/core';
import { createRouteClient } from '@lunas/dev/backend';
import { beforeEach, expect, test } from 'vitest';
import { createEmail } from './support/accounts';
import { setUpBackend } from './support/backend';
import { countOutcomes, getOutcome, repeatCall } from './support/http';

const backend = setUpBackend();
let email;
let tokens;

beforeEach(async () => {
  email = createEmail();
  ({ tokens } = await backend.signIn(email));
});

function getProfile({ accessToken }) {
  return createRouteClient(backend.url, accessToken).call(
    borrowerRoutes.getProfile
  );
}

function refreshTokens({ refreshToken }) {
  return createRouteClient(backend.url).call(publicRoutes.refreshTokens, {
    body: { refreshToken },
  });
}

function signOut({ accessToken, refreshToken }) {
  return createRouteClient(backend.url, accessToken).call(
    publicRoutes.signOut,
    { body: refreshToken && { refreshToken } }
  );
}

test.each([
  ['09:14:59', 'ok'],
  ['09:15:00', 'unauthorized'],
])(
  'an access token issued at 09:00 and used at %s is %s',
  async (time, expected) => {
    backend.setClock('2027-01-15', time);
    expect(await getOutcome(getProfile(tokens))).toBe(expected);
  }
);

test.each([
  ['2027-04-14', 'ok'],
  ['2027-04-15', 'unauthorized'],
])(
  'a refresh token issued on 2027-01-15 and used on %s is %s',
  async (date, expected) => {
    backend.setClock(date);
    expect(await getOutcome(refreshTokens(tokens))).toBe(expected);
  }
);

test('a refresh whose response was lost can be repeated days later', async () => {
  await refreshTokens(tokens);
  backend.setClock('2027-02-10');
  expect(await getProfile(await refreshTokens(tokens))).toMatchObject({
    email,
  });
});

test('a refresh token is revoked once its successor has been used', async () => {
  await refreshTokens(await refreshTokens(tokens));
  expect(await getOutcome(refreshTokens(tokens))).toBe('unauthorized');
});

test('the tokens of a lost response are revoked by the next rotation', async () => {
  const lostTokens = await refreshTokens(tokens);
  await refreshTokens(await refreshTokens(tokens));
  expect(await getOutcome(refreshTokens(lostTokens))).toBe('unauthorized');
});

test('parallel refreshes sign no one out', async () => {
  const results = await Promise.all(repeatCall(4, () => refreshTokens(tokens)));
  expect(await countOutcomes(results.map(getProfile))).toEqual({ ok: 4 });
});

test.each(['accessToken', 'refreshToken'])(
  'signing out with the %s revokes the whole session',
  async (name) => {
    const latest = await refreshTokens(tokens);
    await signOut({ [name]: latest[name] });
    expect(
      await countOutcomes([
        getProfile(latest),
        refreshTokens(latest),
        refreshTokens(tokens),
      ])
    ).toEqual({ unauthorized: 3 });
  }
);

test("signing out leaves the borrower's other sessions", async () => {
  const otherSession = await backend.signIn(email);
  await signOut(tokens);
  expect(await getOutcome(getProfile(otherSession.tokens))).toBe('ok');
});

test('signing out twice succeeds', async () => {
  await signOut(tokens);
  expect(await getOutcome(signOut(tokens))).toBe('ok');
});

test('the nightly purge deletes expired codes and tokens', async () => {
  backend.setClock('2028-01-01');
  await backend.runJob('purgeExpiredData');
  expect(
    await backend.query(
      'select from token_pairs union all select from sign_in_codes'
    )
  ).toEqual([]);
});
