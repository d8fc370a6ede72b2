import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

// Longer than a proxy's usual 60 s, so that the proxy closes idle connections first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 20;

/** Port 0 selects a free port. */
export async function listenHttp(
  listener: RequestListener,
  host: string,
  port: number
): Promise<{ server: Server; url: string }> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener
  );
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  const hostname = isIPv6(host) ? `[${host}]` : host;
  return { server, url: `http://${hostname}:${address.port}` };
}

/** Stops accepting connections and waits for the requests in progress. */
export async function closeHttpServer(server: Server): Promise<void> {
  // `close` leaves open a keep-alive connection that is busy when it is called.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const interval = setInterval(
    () => server.closeIdleConnections(),
    DRAIN_POLL_INTERVAL_MS
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS
  );
  await once(server.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}
