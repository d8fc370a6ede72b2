import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, TxContext } from '../context';
import { createPlaceholders, definePreparedQuery } from '../db/prepared';
import { getSingleRow } from '../db/rows';
import { idempotencyKeys } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../errors';
import type { Idempotency } from './handlers';

interface IdempotentOperation<Resource> {
  /** Creates the resource under `id`. */
  create(tx: TxContext, id: string): Promise<Resource>;
  /** Returns the resource that an earlier request created. */
  load(tx: TxContext, selector: { id: string }): Promise<Resource>;
}

const getClaimQuery = definePreparedQuery((db) =>
  db
    .insert(idempotencyKeys)
    .values(createPlaceholders(idempotencyKeys))
    .onConflictDoNothing()
    .prepare('claim_idempotency_key')
);

/**
 * Creates a resource at most once for each caller and key. The key commits
 * with the resource, so a request that fails leaves its key unused, and a
 * concurrent repeat waits on the key's index entry for the first to finish.
 */
export function createOnce<Resource>(
  context: Context,
  { idempotency, userId }: { idempotency: Idempotency; userId?: string },
  operation: IdempotentOperation<Resource>
): Promise<Resource> {
  const claim = {
    callerId: userId ?? 'backoffice',
    key: idempotency.key,
    requestHmac: context.cipher.computeHmac(idempotency.fingerprint),
    resourceId: randomUUID(),
  };
  return runInTransaction(context, async (tx) => {
    const { rowCount } = await getClaimQuery(tx.db).execute(claim);
    if (rowCount === 1) {
      return operation.create(tx, claim.resourceId);
    }
    const firstClaim = getSingleRow(
      await tx.db
        .select()
        .from(idempotencyKeys)
        .where(
          and(
            eq(idempotencyKeys.callerId, claim.callerId),
            eq(idempotencyKeys.key, claim.key)
          )
        )
    );
    if (firstClaim.requestHmac !== claim.requestHmac) {
      throw new ApiError(
        'idempotency_conflict',
        'This Idempotency-Key was used for a different request'
      );
    }
    return operation.load(tx, { id: firstClaim.resourceId });
  });
}
