import type { Tokens } from '@lunas/core';
import { and, eq, lte, ne, or, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, TxContext } from '../context';
import { tokenPairs, type TokenPairRow } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import { findOrCreateUser, lockUser, updateUser } from '../users/store';
import { findPairByRefreshToken, hashToken, issueTokens } from './tokens';

function matchSession({ userId, sessionId }: TokenPairRow): SQL | undefined {
  return and(
    eq(tokenPairs.userId, userId),
    eq(tokenPairs.sessionId, sessionId)
  );
}

async function loadPair(
  tx: TxContext,
  refreshToken: string
): Promise<TokenPairRow> {
  const pair = await findPairByRefreshToken(tx, refreshToken);
  if (!pair) {
    throw new ApiError('unauthorized', 'refreshToken is unknown or expired');
  }
  return pair;
}

export async function startSession(
  tx: TxContext,
  email: string
): Promise<Tokens & { isNew: boolean }> {
  const user = await findOrCreateUser(tx, email);
  await updateUser(tx, user.id, { hasSignedIn: true });
  const tokens = await issueTokens(tx, {
    userId: user.id,
    sessionId: randomUUID(),
    generation: 0,
  });
  return { ...tokens, isNew: !user.hasSignedIn };
}

/**
 * Issues the next generation of tokens. `refreshToken` stays valid until one of
 * its successors is refreshed, so a request whose response was lost can be
 * repeated. Its predecessors and siblings are revoked.
 */
export function refreshSession(
  context: Context,
  refreshToken: string
): Promise<Tokens> {
  return runInTransaction(context, async (tx) => {
    const { userId } = await loadPair(tx, refreshToken);
    await lockUser(tx, userId);
    // The pair may have been revoked while this request waited for the lock.
    const pair = await loadPair(tx, refreshToken);
    await tx.db
      .delete(tokenPairs)
      .where(
        and(
          matchSession(pair),
          lte(tokenPairs.generation, pair.generation),
          ne(tokenPairs.refreshHash, pair.refreshHash)
        )
      );
    return issueTokens(tx, {
      userId,
      sessionId: pair.sessionId,
      generation: pair.generation + 1,
    });
  });
}

/** Revokes the session of an access or refresh token, expired or not. */
export function endSession(context: Context, token: string): Promise<void> {
  const tokenHash = hashToken(token);
  return runInTransaction(context, async (tx) => {
    const pair = await tx.db.query.tokenPairs.findFirst({
      where: or(
        eq(tokenPairs.accessHash, tokenHash),
        eq(tokenPairs.refreshHash, tokenHash)
      ),
    });
    if (pair) {
      await lockUser(tx, pair.userId);
      await tx.db.delete(tokenPairs).where(matchSession(pair));
    }
  });
}
