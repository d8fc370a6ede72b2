import type { Timestamp, Tokens } from '@lunas/core';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import { getTimestamp, type Context, type TxContext } from '../context';
import { definePreparedQuery } from '../db/prepared';
import { tokenPairs, type TokenPairRow } from '../db/schema';

const ACCESS_LIFETIME_MINUTES = 15;
const REFRESH_LIFETIME_HOURS = 90 * 24;
const TOKEN_BYTES = 32;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getRefreshCutoff({ clock }: Context): Timestamp {
  return subHours(clock(), REFRESH_LIFETIME_HOURS).toISOString();
}

export async function issueTokens(
  tx: TxContext,
  session: Pick<TokenPairRow, 'userId' | 'sessionId' | 'generation'>
): Promise<Tokens> {
  const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
  const refreshToken = randomBytes(TOKEN_BYTES).toString('base64url');
  await tx.db.insert(tokenPairs).values({
    ...session,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    issuedAt: getTimestamp(tx),
  });
  return { accessToken, refreshToken };
}

const getOwnersQuery = definePreparedQuery((db) =>
  db
    .select({ accessHash: tokenPairs.accessHash, userId: tokenPairs.userId })
    .from(tokenPairs)
    .where(
      and(
        sql`${tokenPairs.accessHash} = any(${sql.placeholder('accessHashes')})`,
        gt(tokenPairs.issuedAt, sql.placeholder('cutoff'))
      )
    )
    .prepare('find_access_token_owners')
);

/** Returns each token's user id, or undefined if the token is unknown or expired. */
export async function findAccessTokenOwners(
  { db, clock }: Context,
  accessTokens: readonly string[]
): Promise<(string | undefined)[]> {
  const accessHashes = accessTokens.map(hashToken);
  const pairs = await getOwnersQuery(db).execute({
    accessHashes,
    cutoff: subMinutes(clock(), ACCESS_LIFETIME_MINUTES).toISOString(),
  });
  const owners = new Map(pairs.map((pair) => [pair.accessHash, pair.userId]));
  return accessHashes.map((accessHash) => owners.get(accessHash));
}

/** Returns undefined for an unknown or expired token. */
export function findPairByRefreshToken(
  context: Context,
  refreshToken: string
): Promise<TokenPairRow | undefined> {
  return context.db.query.tokenPairs.findFirst({
    where: and(
      eq(tokenPairs.refreshHash, hashToken(refreshToken)),
      gt(tokenPairs.issuedAt, getRefreshCutoff(context))
    ),
  });
}

export async function purgeExpiredTokens(context: Context): Promise<void> {
  await context.db
    .delete(tokenPairs)
    .where(lte(tokenPairs.issuedAt, getRefreshCutoff(context)));
}
