import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const MALFORMED_RESPONSE =
  'HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n{"status":"succeeded"}';

/**
 * Starts a TCP proxy to the loopback service at `targetUrl`. Its modes:
 * - `healthy` forwards both ways;
 * - `down` drops each connection;
 * - `stalled` forwards requests and withholds responses;
 * - `malformed` forwards nothing and answers with an invalid response.
 */
export async function startFaultProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'healthy';
  let failedConnectionCount = 0;

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket;
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode !== 'healthy') {
      client.on('close', () => (failedConnectionCount += 1));
    }
    if (mode === 'down') {
      client.destroy();
    } else if (mode === 'malformed') {
      client.resume().end(MALFORMED_RESPONSE);
    } else {
      const upstream = trackSocket(connect(target.port, target.hostname));
      client.pipe(upstream);
      if (mode === 'healthy') {
        upstream.pipe(client);
      }
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `${target.protocol}//127.0.0.1:${server.address().port}`,
    /** Counts the connections that have ended under the current fault. */
    countFailedConnections: () => failedConnectionCount,
    startFault(faultMode) {
      sockets.forEach((socket) => socket.destroy());
      mode = faultMode;
      failedConnectionCount = 0;
    },
    endFault() {
      mode = 'healthy';
      sockets.forEach((socket) => socket.destroy());
    },
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
