import { publicRoutes, type RouteResponse } from '@lunas/core';
import type { Inbox } from './inbox';
import { createRouteClient, type RouteClient } from './routeClient';

export interface Session {
  /** Sends the access token, which lasts 15 minutes on the server's clock. */
  client: RouteClient;
  tokens: RouteResponse<typeof publicRoutes.verifyCode>;
}

/** Signs in as a borrower does: requests a code and reads it from `inbox`. */
export async function signIn(
  serverUrl: string,
  inbox: Inbox,
  email: string
): Promise<Session> {
  const anonymousClient = createRouteClient(serverUrl);
  inbox.discardCodes(email);
  await anonymousClient.call(publicRoutes.requestCode, { body: { email } });
  const code = await inbox.waitForCode(email);
  const tokens = await anonymousClient.call(publicRoutes.verifyCode, {
    body: { email, code },
  });
  return { client: createRouteClient(serverUrl, tokens.accessToken), tokens };
}
