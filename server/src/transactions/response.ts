import {
  buildPayNowPayload,
  type Lender,
  type Transaction,
  type TransferInstructions,
} from '@lunas/core';
import type { Context } from '../context';
import type { TransactionRow } from '../db/schema';

function buildInstructions(
  lender: Lender,
  { status, payBy, amount, reference }: TransactionRow
): TransferInstructions | null {
  if (status !== 'pending' || !payBy) {
    return null;
  }
  const { name: payeeName, uen, bankName, bankAccount } = lender;
  const payNowPayload = buildPayNowPayload({
    uen,
    payeeName,
    amount,
    lastValidDate: payBy,
    reference,
  });
  return {
    payeeName,
    uen,
    bankName,
    bankAccount,
    reference,
    payNowPayload,
    payBy,
  };
}

export function toTransactionResponse(
  { lender }: Context,
  row: TransactionRow
): Transaction {
  return {
    uid: row.userId,
    instructions: buildInstructions(lender, row),
    ...row,
  };
}
