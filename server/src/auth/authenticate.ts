import DataLoader from 'dataloader';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { findAccessTokenOwners, hashToken } from './tokens';

export function createBorrowerAuthenticator(
  context: Context
): (bearerToken: string | undefined) => Promise<{ userId: string }> {
  // Requests that arrive together share one query. Nothing is cached, so a
  // revoked token is refused at once.
  const owners = new DataLoader(
    (tokens: readonly string[]) => findAccessTokenOwners(context, tokens),
    { cache: false, batchScheduleFn: setImmediate }
  );
  return async (bearerToken) => {
    const userId = bearerToken && (await owners.load(bearerToken));
    if (!userId) {
      throw new ApiError('unauthorized', 'A valid access token is required');
    }
    return { userId };
  };
}

export function authenticateBackOffice(
  apiKey: string,
  bearerToken = ''
): object {
  // Hashing gives timingSafeEqual the equal lengths that it requires.
  const isValid = timingSafeEqual(
    Buffer.from(hashToken(bearerToken)),
    Buffer.from(hashToken(apiKey))
  );
  if (!isValid) {
    throw new ApiError('unauthorized', 'The back-office API key is required');
  }
  return {};
}
