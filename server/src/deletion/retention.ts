import {
  RETENTION_YEARS,
  addCalendarMonths,
  toSingaporeInstant,
} from '@lunas/core';
import { and, eq, inArray, isNotNull, lt, notExists, or } from 'drizzle-orm';
import { getToday, type Context } from '../context';
import { matchIfDefined } from '../db/ownership';
import { applications, loans, users } from '../db/schema';

/**
 * Erases the records of deleted accounts whose retention period is over: all
 * such accounts, or only `userId`. An interrupted run is completed by the next.
 */
export async function eraseExpiredRecords(
  context: Context,
  userId?: string
): Promise<void> {
  const { db } = context;
  const cutoffDate = addCalendarMonths(
    getToday(context),
    -12 * RETENTION_YEARS
  );
  const cutoff = toSingaporeInstant(cutoffDate, '00:00').toISOString();
  const isDeletedUser = and(
    isNotNull(users.deletedAt),
    matchIfDefined(users.id, userId)
  );
  const deletedUserIds = db
    .select({ id: users.id })
    .from(users)
    .where(isDeletedUser);

  await db
    .delete(loans)
    .where(
      and(inArray(loans.userId, deletedUserIds), lt(loans.endedOn, cutoffDate))
    );

  // An application that led to a loan is kept exactly as long as that loan.
  await db
    .delete(applications)
    .where(
      and(
        inArray(applications.userId, deletedUserIds),
        or(
          eq(applications.status, 'disbursed'),
          lt(applications.updatedAt, cutoff)
        ),
        notExists(
          db
            .select()
            .from(loans)
            .where(eq(loans.applicationId, applications.id))
        )
      )
    );

  // The account identifies a loan's borrower; an application has its own copy.
  await db
    .update(users)
    .set({ email: null, encryptedProfile: null })
    .where(
      and(
        isDeletedUser,
        isNotNull(users.email),
        notExists(db.select().from(loans).where(eq(loans.userId, users.id)))
      )
    );
}
