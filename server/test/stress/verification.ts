import {
  EMPTY_HISTORY,
  backOfficeRoutes,
  buildLoanResponse,
  computeLoanState,
} from '@lunas/core';
import { queryDatabase } from '@lunas/dev/backend';
import assert from 'node:assert/strict';

function listSortedIds(items) {
  return items.map(({ id }) => id).sort();
}

/** Compares a loan with core's replay of the payments that the client saw acknowledged. */
async function verifyLoan(server, terms, acknowledged) {
  const served = await server.backOffice.call(backOfficeRoutes.getLoan, {
    params: terms,
  });
  const payments = acknowledged
    .filter(({ loanId }) => loanId === terms.id)
    .map(({ id, amount, paidAt }) => ({
      id,
      amount,
      paidAt,
      option: 'custom',
      request: null,
    }));
  const state = computeLoanState(
    terms,
    { ...EMPTY_HISTORY, payments },
    served.settlementQuote.asOf
  );
  assert.deepEqual(served, buildLoanResponse(served, state));
}

export async function verifyRecords({ cluster, server, loans, acknowledged }) {
  const stored = await queryDatabase(
    cluster.databaseUrl,
    "select id from transactions where type = 'payment'"
  );
  assert.deepEqual(listSortedIds(stored), listSortedIds(acknowledged));
  assert.deepEqual(
    listSortedIds(cluster.gateway.listCharges()),
    listSortedIds(acknowledged.filter(({ method }) => method === 'wallet'))
  );
  for (const loan of loans) {
    await verifyLoan(server, loan, acknowledged);
  }
}
