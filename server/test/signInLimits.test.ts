import { queryDatabase, startCluster } from '@lunas/dev/backend';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createEmail, getWrongCode } from './support/accounts';
import { repeatCall, sendRequest } from './support/http';

let cluster;
let servers;

beforeAll(async () => {
  cluster = await startCluster();
  servers = await Promise.all(repeatCall(2, () => cluster.startServer()));
});
afterAll(() => cluster.close());

/** Posts `count` bodies at once, to the two servers in turn. */
function postInParallel(count, path, createBody) {
  return Promise.all(
    repeatCall(count, (index) =>
      sendRequest(servers[index % 2], 'post', path, { body: createBody(index) })
    )
  );
}

async function receiveCode() {
  const email = createEmail();
  await sendRequest(servers[0], 'post', '/auth/request', { body: { email } });
  return { email, code: await cluster.inbox.waitForCode(email) };
}

test('parallel guesses on two servers get five attempts in all', async () => {
  const { email, code } = await receiveCode();
  const responses = await postInParallel(60, '/auth/verify', (index) => ({
    email,
    code: getWrongCode(code, index),
  }));
  expect(
    responses.filter(({ body }) => body.code !== 'code_expired')
  ).toHaveLength(5);
});

test('a code sent to two servers at once signs in once', async () => {
  const credentials = await receiveCode();
  const responses = await postInParallel(20, '/auth/verify', () => credentials);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('parallel requests on two servers get five codes in all', async () => {
  const email = createEmail();
  const responses = await postInParallel(20, '/auth/request', () => ({
    email,
  }));
  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(5);
});

describe('behind a proxy', () => {
  async function requestCodeFrom(forwardedFor, server = servers[1]) {
    const { status } = await sendRequest(server, 'post', '/auth/request', {
      body: { email: createEmail() },
      headers: { 'X-Forwarded-For': forwardedFor },
    });
    return status;
  }

  /** Makes one request, and counts it as the hour's 1,000. */
  async function exhaustLimit(forwardedFor, server = servers[0]) {
    await queryDatabase(cluster.databaseUrl, 'delete from rate_limits');
    await requestCodeFrom(forwardedFor, server);
    await queryDatabase(
      cluster.databaseUrl,
      'update rate_limits set points = 1000'
    );
  }

  test.each([
    [
      'the same address is limited on another server',
      '203.0.113.1',
      '203.0.113.1',
      429,
    ],
    ['another address is not limited', '203.0.113.1', '203.0.113.2', 200],
    [
      'an address that the client prepends is ignored',
      '203.0.113.1',
      '198.51.100.9, 203.0.113.1',
      429,
    ],
    [
      'addresses in one IPv6 /64 share a limit',
      '2001:db8::1',
      '2001:db8::ffff:2',
      429,
    ],
    [
      'IPv4-mapped addresses do not share a limit',
      '::ffff:203.0.113.1',
      '::ffff:203.0.113.2',
      200,
    ],
  ])('%s', async (_title, exhaustedAddress, forwardedFor, expectedStatus) => {
    await exhaustLimit(exhaustedAddress);
    expect(await requestCodeFrom(forwardedFor)).toBe(expectedStatus);
  });

  test('X-Forwarded-For is ignored from a peer outside TRUST_PROXY', async () => {
    const server = await cluster.startServer({ TRUST_PROXY: '192.0.2.1' });
    await exhaustLimit('203.0.113.1', server);
    expect(await requestCodeFrom('203.0.113.2', server)).toBe(429);
  });
});
