import {
  listMissingDocuments,
  validateTenure,
  type ApplicationInput,
} from '@lunas/core';
import { subHours } from 'date-fns/subHours';
import { and, eq, lt } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getTimestamp, type Context } from '../context';
import type { RowSelector } from '../db/ownership';
import { applications } from '../db/schema';
import { runInTransaction } from '../db/transaction';
import {
  ApiError,
  assertNoFieldErrors,
  createValidationError,
} from '../errors';
import { decryptProfile } from '../users/profile';
import { lockUser } from '../users/store';
import { applyAction } from './status';
import {
  loadApplication,
  lockApplication,
  updateApplication,
  type StoredApplication,
} from './store';

const DRAFT_LIFETIME_HOURS = 7 * 24;

export const IS_DRAFT = eq(applications.status, 'draft');

/** Creates or updates a draft. A submitted application is returned unchanged. */
export async function saveDraft(
  context: Context,
  userId: string,
  { id = randomUUID(), ...terms }: ApplicationInput
): Promise<StoredApplication> {
  assertNoFieldErrors(validateTenure(terms));
  const values = { ...terms, updatedAt: getTimestamp(context) };
  await context.db
    .insert(applications)
    .values({ ...values, id, userId })
    .onConflictDoUpdate({
      target: applications.id,
      set: values,
      setWhere: and(eq(applications.userId, userId), IS_DRAFT),
    });
  return loadApplication(context, { id, userId });
}

function assertDocumentsComplete({
  loanType,
  documents,
}: StoredApplication): void {
  const missingKinds = listMissingDocuments(
    loanType,
    documents.map(({ kind }) => kind)
  );
  if (missingKinds.length > 0) {
    throw createValidationError({
      documents: `Missing ${missingKinds.join(', ')}`,
    });
  }
}

/** Submits a draft with a copy of the profile. Repeating it changes nothing. */
export function submitDraft(
  context: Context,
  selector: Required<RowSelector>
): Promise<StoredApplication> {
  return runInTransaction(context, async (tx) => {
    const profile = decryptProfile(tx, await lockUser(tx, selector.userId));
    const application = await lockApplication(tx, selector);
    if (application.status !== 'draft') {
      return application;
    }
    if (!profile.complete) {
      throw new ApiError(
        'profile_incomplete',
        'Save the profile before submitting'
      );
    }
    assertDocumentsComplete(application);
    await applyAction(tx, application, 'submit');
    await updateApplication(tx, application.id, {
      encryptedProfile: tx.cipher.encryptJson(profile),
      submittedAt: getTimestamp(tx),
    });
    return loadApplication(tx, selector);
  });
}

/** Deletes drafts, with their photos, that have not been saved for a week. */
export async function purgeAbandonedDrafts({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = subHours(clock(), DRAFT_LIFETIME_HOURS).toISOString();
  await db
    .delete(applications)
    .where(and(IS_DRAFT, lt(applications.updatedAt, cutoff)));
}
