import type { DeletionRequest } from '@lunas/core';
import { and, eq, isNull } from 'drizzle-orm';
import { getTimestamp } from '../context';
import { fetchPage, mapPage } from '../db/pagination';
import { getSingleRow } from '../db/rows';
import { deletionRequests, type DeletionRequestRow } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import type { BackOfficeHandlers, BorrowerHandlers } from '../http/handlers';
import { loadUser } from '../users/store';
import { completeDeletion } from './completion';

function toDeletionResponse(row: DeletionRequestRow): DeletionRequest {
  const status = row.completedAt ? 'completed' : 'pending';
  return { ...row, uid: row.userId, status };
}

export const borrowerHandlers = {
  async getDeletionStatus({ db }, { userId }) {
    const row = await db.query.deletionRequests.findFirst({
      where: eq(deletionRequests.userId, userId),
    });
    return { request: row ? toDeletionResponse(row) : null };
  },

  async requestDeletion(context, { userId }) {
    const rows = await context.db
      .insert(deletionRequests)
      .values({ userId, requestedAt: getTimestamp(context) })
      // Changes nothing, but makes a repeat return the first request.
      .onConflictDoUpdate({ target: deletionRequests.userId, set: { userId } })
      .returning();
    return toDeletionResponse(getSingleRow(rows));
  },

  async withdrawDeletion({ db }, { userId }) {
    await db
      .delete(deletionRequests)
      .where(
        and(
          eq(deletionRequests.userId, userId),
          isNull(deletionRequests.completedAt)
        )
      );
    return {};
  },
} satisfies Partial<BorrowerHandlers>;

export const backOfficeHandlers = {
  async listDeletionRequests({ db }, { query }) {
    const page = await fetchPage(
      { table: deletionRequests, sortKey: 'requestedAt', query },
      (clauses) =>
        db.query.deletionRequests.findMany({ ...clauses, with: { user: true } })
    );
    return mapPage(page, (row) => ({
      ...toDeletionResponse(row),
      email: row.user.email,
    }));
  },

  async completeDeletion(context, { params }) {
    const row = await runInTransaction(context, (tx) =>
      completeDeletion(tx, params.id)
    );
    const { email } = await loadUser(context, row.userId);
    return { ...toDeletionResponse(row), email };
  },
} satisfies Partial<BackOfficeHandlers>;
