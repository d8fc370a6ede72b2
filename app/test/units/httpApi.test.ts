/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpApi } from '../../src/services/http/createHttpApi';

const OLD_TOKENS = { accessToken: 'old-access', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };

let server;
let api;
let storedTokens;
let onExpiry;
let handleRefresh;
let handleRead;

function sendJson(response, status, body) {
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));
}

function sendUnauthorized(response) {
  sendJson(response, 401, { code: 'unauthorized', message: '' });
}

beforeEach(async () => {
  handleRefresh = jest.fn((response) => sendJson(response, 200, NEW_TOKENS));
  handleRead = jest.fn((response, { headers }) =>
    headers.authorization === 'Bearer new-access'
      ? sendJson(response, 200, { items: [], nextCursor: null })
      : sendUnauthorized(response)
  );
  server = createServer((request, response) =>
    (request.url === '/auth/refresh' ? handleRefresh : handleRead)(
      response,
      request
    )
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  storedTokens = OLD_TOKENS;
  api = createHttpApi({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    tokenStore: {
      readTokens: async () => storedTokens && { ...storedTokens },
      writeTokens: async (tokens) => {
        storedTokens = tokens;
      },
      deleteTokens: async () => {
        storedTokens = null;
      },
    },
  });
  onExpiry = jest.fn();
  api.subscribeToSessionExpiry(onExpiry);
});

afterEach(() => {
  server.close().closeAllConnections();
});

test('an expired token and four reads at once cause one refresh', async () => {
  await expect(
    Promise.all([1, 2, 3, 4].map(() => api.listLoans()))
  ).resolves.toEqual([[], [], [], []]);
  expect(handleRefresh).toHaveBeenCalledTimes(1);
  expect(storedTokens).toEqual(NEW_TOKENS);
});

test('a refused refresh ends the session', async () => {
  handleRefresh.mockImplementation(sendUnauthorized);
  await expect(api.listLoans()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onExpiry).toHaveBeenCalledTimes(1);
  expect(storedTokens).toBeNull();
});

test('a 401 after a refresh ends the session without another refresh', async () => {
  handleRead.mockImplementation(sendUnauthorized);
  await expect(api.listLoans()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(handleRefresh).toHaveBeenCalledTimes(1);
  expect(onExpiry).toHaveBeenCalledTimes(1);
});

test('a refresh that fails for lack of network signs no one out', async () => {
  handleRefresh.mockImplementationOnce((response) => response.destroy());
  await expect(api.listLoans()).rejects.toMatchObject({
    code: 'no_connection',
  });
  await expect(api.listLoans()).resolves.toEqual([]);
  expect(onExpiry).not.toHaveBeenCalled();
});

test('a refresh that answers after sign-out stores no tokens', async () => {
  handleRefresh.mockImplementation(async (response) => {
    await api.signOut();
    sendJson(response, 200, NEW_TOKENS);
  });
  await expect(api.listLoans()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(storedTokens).toBeNull();
});

test("a Wi-Fi portal's page counts as an unreachable server", async () => {
  handleRead.mockImplementation((response) =>
    response.end('<html>Sign in to Wi-Fi</html>')
  );
  await expect(api.listLoans()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a list is read to its last page', async () => {
  handleRead.mockImplementation((response, { url }) =>
    sendJson(response, 200, {
      items: [],
      nextCursor: url.includes('cursor') ? null : 'next',
    })
  );
  await api.listLoans();
  expect(handleRead.mock.calls.map(([, { url }]) => url)).toEqual([
    '/loans?limit=100',
    '/loans?cursor=next&limit=100',
  ]);
});
