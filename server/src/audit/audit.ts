import { backOfficeRoutes, type Route } from '@lunas/core';
import { getTimestamp, type Context, type TxContext } from '../context';
import { auditRecords } from '../db/schema';
import { runInTransaction } from '../db/transaction';

interface AuditedRequest {
  action: string;
  path: string;
  ipAddress: string;
}

/** The back office leaves an audit record when it writes or opens a photo. */
export function isAuditedRoute(route: Route): boolean {
  return route.method !== 'get' || route === backOfficeRoutes.getDocument;
}

function getResourceId(result: unknown): string | null {
  return result instanceof Object && 'id' in result ? String(result.id) : null;
}

/** Commits `work` and its audit record together, or neither. */
export function runAudited<Result>(
  context: Context,
  request: AuditedRequest,
  work: (tx: TxContext) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async (tx) => {
    const result = await work(tx);
    await tx.db.insert(auditRecords).values({
      ...request,
      resourceId: getResourceId(result),
      createdAt: getTimestamp(tx),
    });
    return result;
  });
}
