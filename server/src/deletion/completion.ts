import { isActionAllowed, type ApplicationAction } from '@lunas/core';
import { and, eq } from 'drizzle-orm';
import { IS_DRAFT } from '../applications/drafts';
import { applyAction } from '../applications/status';
import { getTimestamp, type TxContext } from '../context';
import {
  applications,
  appointments,
  deletionRequests,
  idempotencyKeys,
  loans,
  tokenPairs,
  type DeletionRequestRow,
} from '../db/schema';
import { ApiError, assertFound } from '../errors';
import { findPendingPayment } from '../loans/account';
import { lockLoan } from '../loans/store';
import { updateUser } from '../users/store';
import { eraseExpiredRecords } from './retention';

/** In order of preference. Each open status allows at least one. */
const CLOSING_ACTIONS: ApplicationAction[] = ['withdraw', 'decline', 'reject'];

async function closeApplications(tx: TxContext, userId: string): Promise<void> {
  const isOwned = eq(applications.userId, userId);
  await tx.db.delete(applications).where(and(isOwned, IS_DRAFT));
  const rows = await tx.db
    .select()
    .from(applications)
    .where(isOwned)
    .for('no key update');
  for (const row of rows) {
    const action = CLOSING_ACTIONS.find((candidate) =>
      isActionAllowed(row.status, candidate)
    );
    if (action) {
      await applyAction(tx, row, action, 'The account was deleted.');
    }
  }
}

async function assertNothingOwed(tx: TxContext, userId: string): Promise<void> {
  const selectors = await tx.db
    .select({ id: loans.id })
    .from(loans)
    .where(eq(loans.userId, userId));
  for (const selector of selectors) {
    const loan = await lockLoan(tx, selector);
    const { quote, refundDue } = loan.state;
    if (quote.total !== 0 || refundDue !== 0 || findPendingPayment(loan)) {
      throw new ApiError(
        'balance_outstanding',
        `Loan ${loan.id} has a balance, a refundDue or a pending payment`
      );
    }
  }
}

/** Ends a borrower's access, and erases all but the records that must be retained. */
export async function completeDeletion(
  tx: TxContext,
  id: string
): Promise<DeletionRequestRow> {
  const isRequest = eq(deletionRequests.id, id);
  const [request] = await tx.db
    .select()
    .from(deletionRequests)
    .where(isRequest)
    .for('update');
  assertFound(request, 'Deletion request');
  if (request.completedAt) {
    return request;
  }

  // Locking the user and the applications first keeps new loans out.
  const { userId } = request;
  const completedAt = getTimestamp(tx);
  await updateUser(tx, userId, { deletedAt: completedAt });
  await closeApplications(tx, userId);
  await assertNothingOwed(tx, userId);

  await tx.db.delete(tokenPairs).where(eq(tokenPairs.userId, userId));
  await tx.db.delete(appointments).where(eq(appointments.userId, userId));
  await tx.db
    .delete(idempotencyKeys)
    .where(eq(idempotencyKeys.callerId, userId));
  await eraseExpiredRecords(tx, userId);
  await tx.db.update(deletionRequests).set({ completedAt }).where(isRequest);
  return { ...request, completedAt };
}
