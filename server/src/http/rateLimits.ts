import { lt } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { rateLimits } from '../db/schema';
import { createRateLimitError } from '../errors';

const WINDOW_SECONDS = 3600;

/** Requests an hour. A mobile carrier puts many people behind one IP address. */
const HOURLY_LIMITS = {
  codeRequestsPerNetwork: 1000,
  codeAttemptsPerNetwork: 2000,
  refreshesPerNetwork: 10_000,
  draftSavesPerUser: 200,
  uploadsPerUser: 200,
};

/** Returns an IPv4 address, or the /64 of an IPv6 one, which one client controls. */
export function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}

/**
 * Counts one request against `key`, and throws a 429 above the limit. It takes
 * a connection from the pool, so call it outside a transaction.
 */
export async function consumeRateLimit(
  { pool }: Context,
  limitName: keyof typeof HOURLY_LIMITS,
  key: string
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: HOURLY_LIMITS[limitName],
    duration: WINDOW_SECONDS,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes
      ? createRateLimitError(rejection.msBeforeNext)
      : rejection;
  }
}

export async function purgeExpiredRateLimits({ db }: Context): Promise<void> {
  // The library writes `expire` from the system clock.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
