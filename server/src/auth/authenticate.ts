import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { findAccessTokenOwner, hashToken } from './tokens';

export async function authenticateBorrower(
  context: Context,
  bearerToken: string | undefined
): Promise<{ userId: string }> {
  const userId =
    bearerToken && (await findAccessTokenOwner(context, bearerToken));
  if (!userId) {
    throw new ApiError('unauthorized', 'A valid access token is required');
  }
  return { userId };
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
