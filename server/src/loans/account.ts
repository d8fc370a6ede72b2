import {
  computeLoanState,
  type IsoDate,
  type LoanHistory,
  type LoanState,
} from '@lunas/core';
import type { LoanRow, TransactionRow } from '../db/schema';

interface StoredLoan extends LoanRow {
  /** In the order recorded. */
  transactions: TransactionRow[];
}

/** A stored loan, with what core computes from it for one day. */
export interface LoanAccount extends StoredLoan {
  accountNumber: string;
  history: LoanHistory;
  state: LoanState;
}

function buildHistory({ transactions, closedOn }: StoredLoan): LoanHistory {
  const history: LoanHistory = {
    payments: [],
    waivers: [],
    refunds: [],
    closedOn,
  };
  for (const row of transactions) {
    const { id, amount, option, paidAt, requestedAmount, createdAt } = row;
    if (
      row.type === 'payment' &&
      row.status === 'succeeded' &&
      option &&
      paidAt
    ) {
      const request =
        requestedAmount === null
          ? null
          : { amount: requestedAmount, startedAt: createdAt };
      history.payments.push({ id, amount, option, paidAt, request });
    } else if (row.type === 'refund') {
      history.refunds.push({ amount, refundedAt: createdAt });
    } else if (
      row.failureKind === 'waived' &&
      row.instalmentSeq &&
      row.feeKind
    ) {
      history.waivers.push({ seq: row.instalmentSeq, kind: row.feeKind });
    }
  }
  return history;
}

export function computeLoanAccount(
  loan: StoredLoan,
  asOf: IsoDate
): LoanAccount {
  const history = buildHistory(loan);
  return {
    accountNumber: `LN-${String(loan.ordinal).padStart(7, '0')}`,
    history,
    state: computeLoanState(loan, history, asOf),
    ...loan,
  };
}

/** Returns the fee transactions that have not been cancelled. */
export function listActiveFees({ transactions }: StoredLoan): TransactionRow[] {
  return transactions.filter(
    ({ type, status }) => type === 'fee' && status === 'succeeded'
  );
}

export function findPendingPayment({
  transactions,
}: StoredLoan): TransactionRow | undefined {
  return transactions.find(({ status }) => status === 'pending');
}
