import type { ApplicationStatus, Page } from '@lunas/core';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import { getTimestamp, type Context, type TxContext } from '../context';
import {
  matchIfDefined,
  matchSelector,
  type RowSelector,
} from '../db/ownership';
import { fetchPage, type PageQuery } from '../db/pagination';
import {
  applications,
  documents,
  offers,
  type ApplicationRow,
  type DocumentMetadata,
  type OfferRow,
} from '../db/schema';
import { runInTransaction } from '../db/transaction';
import { assertFound } from '../errors';

export interface StoredApplication extends ApplicationRow {
  /** Holds only the current offer, if there is one. */
  offers: OfferRow[];
  documents: DocumentMetadata[];
  loan: { id: string } | null;
}

const WITH_DETAILS = {
  offers: { orderBy: desc(offers.ordinal), limit: 1 },
  documents: { orderBy: documents.ordinal, columns: { encryptedImage: false } },
  loan: { columns: { id: true } },
} as const;

const IS_SUBMITTED = ne(applications.status, 'draft');

/** Only its owner sees a draft. */
function matchVisible(selector: RowSelector): SQL | undefined {
  return and(
    matchSelector(applications, selector),
    selector.userId ? undefined : IS_SUBMITTED
  );
}

export async function loadApplication(
  { db }: Context,
  selector: RowSelector
): Promise<StoredApplication> {
  const application = await db.query.applications.findFirst({
    where: matchVisible(selector),
    with: WITH_DETAILS,
  });
  assertFound(application, 'Application');
  return application;
}

export function listApplications(
  { db }: Context,
  query: PageQuery & { status?: ApplicationStatus },
  userId?: string
): Promise<Page<StoredApplication>> {
  const where = and(
    IS_SUBMITTED,
    matchIfDefined(applications.userId, userId),
    matchIfDefined(applications.status, query.status)
  );
  return fetchPage(
    { table: applications, sortKey: 'submittedAt', where, query },
    (clauses) =>
      db.query.applications.findMany({ ...clauses, with: WITH_DETAILS })
  );
}

export async function lockApplication(
  tx: TxContext,
  selector: RowSelector
): Promise<StoredApplication> {
  const [locked] = await tx.db
    .select({ id: applications.id })
    .from(applications)
    .where(matchVisible(selector))
    .for('no key update');
  assertFound(locked, 'Application');
  return loadApplication(tx, selector);
}

/** Calls `change` with the application locked, and returns it as changed. */
export function changeApplication(
  context: Context,
  selector: RowSelector,
  change: (tx: TxContext, application: StoredApplication) => Promise<void>
): Promise<StoredApplication> {
  return runInTransaction(context, async (tx) => {
    await change(tx, await lockApplication(tx, selector));
    return loadApplication(tx, selector);
  });
}

export async function updateApplication(
  tx: TxContext,
  id: string,
  changes: Partial<typeof applications.$inferInsert>
): Promise<void> {
  await tx.db
    .update(applications)
    .set({ ...changes, updatedAt: getTimestamp(tx) })
    .where(eq(applications.id, id));
}
