import { and, eq, isNull } from 'drizzle-orm';
import { getTimestamp, type Context, type TxContext } from '../context';
import { getSingleRow } from '../db/rows';
import { users, type UserRow } from '../db/schema';
import { ApiError, assertFound } from '../errors';

export async function loadUser(
  { db }: Context,
  userId: string
): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  assertFound(user, 'Borrower');
  return user;
}

/**
 * Serializes changes to an account with its deletion, and throws a 401 if the
 * deletion came first. Lock a user before that user's applications or loans.
 */
export async function lockUser(
  tx: TxContext,
  userId: string
): Promise<UserRow> {
  const [user] = await tx.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) {
    throw new ApiError('unauthorized', 'The account has been deleted');
  }
  return user;
}

/** Returns the account of `email`, locked. A deleted account is never reused. */
export async function findOrCreateUser(
  tx: TxContext,
  email: string
): Promise<UserRow> {
  return getSingleRow(
    await tx.db
      .insert(users)
      .values({ email, createdAt: getTimestamp(tx) })
      .onConflictDoUpdate({
        target: users.email,
        targetWhere: isNull(users.deletedAt),
        set: { email },
      })
      .returning()
  );
}

export async function updateUser(
  tx: TxContext,
  userId: string,
  changes: Partial<UserRow>
): Promise<UserRow> {
  return getSingleRow(
    await tx.db
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning()
  );
}
