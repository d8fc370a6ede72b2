import { randomUUID } from 'node:crypto';

/** Sends a request as written. A `body` that is a plain value is sent as JSON. */
export async function sendRequest(
  server,
  method,
  path,
  { token, body, headers } = {}
) {
  const isEncoded = typeof body === 'string' || body instanceof FormData;
  const response = await fetch(server.url + path, {
    method: method.toUpperCase(),
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isEncoded ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.arrayBuffer()),
  };
}

/** Resolves to the error code of a `RouteClient` call, or to `ok`. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error)
  );
}

/** Resolves to the number of `calls` with each outcome. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Resolves to the `fields` of the 422 that `call` must reject with. */
export function getFieldErrors(call) {
  return call.then(
    () => Promise.reject(new Error('Expected a 422, but the call succeeded')),
    (error) => (error.status === 422 ? error.fields : Promise.reject(error))
  );
}

export function repeatCall(count, makeCall) {
  return Array.from({ length: count }, (_item, index) => makeCall(index));
}
