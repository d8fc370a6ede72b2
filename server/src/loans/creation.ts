import {
  applyRateCap,
  toSingaporeInstant,
  validateTerms,
  type BasisPoints,
  type LoanTerms,
  type PaymentMethod,
  type RouteBody,
  type backOfficeRoutes,
} from '@lunas/core';
import { getTimestamp, getToday, type TxContext } from '../context';
import { getSingleRow } from '../db/rows';
import { loans } from '../db/schema';
import { assertNoFieldErrors, createValidationError } from '../errors';
import {
  insertExternalPayment,
  type ExternalPayment,
} from '../payments/external';
import { assertValidPaidAt } from '../payments/paidAt';
import { insertTransaction } from '../transactions/store';
import { findOrCreateUser } from '../users/store';
import type { LoanAccount } from './account';
import { reconcileLoan } from './reconcile';

interface NewLoan extends Omit<LoanTerms, 'annualRate'> {
  id: string;
  userId: string;
  applicationId: string | null;
  agreedRate: BasisPoints;
  disbursementMethod: PaymentMethod;
  /** Payments made before the loan was recorded. They send no mail. */
  payments: ExternalPayment[];
}

/** Records a loan, its disbursement and any earlier payments. */
export async function createLoan(
  tx: TxContext,
  { disbursementMethod, payments, ...values }: NewLoan
): Promise<LoanAccount> {
  const today = getToday(tx);
  if (values.startDate > today) {
    throw createValidationError({ startDate: `Must not be after ${today}` });
  }
  const disbursedAt =
    values.startDate === today
      ? getTimestamp(tx)
      : toSingaporeInstant(values.startDate, '00:00').toISOString();
  const annualRate = applyRateCap(values.agreedRate);
  const loan = getSingleRow(
    await tx.db
      .insert(loans)
      .values({ ...values, annualRate, disbursedAt })
      .returning()
  );
  await insertTransaction(tx, loan, {
    type: 'disbursement',
    status: 'succeeded',
    amount: loan.principal,
    method: disbursementMethod,
    createdAt: disbursedAt,
    paidAt: disbursedAt,
  });
  for (const [index, payment] of payments.entries()) {
    assertValidPaidAt(tx, loan, payment.paidAt, `payments.${index}.paidAt`);
    await insertExternalPayment(tx, loan, payment);
  }
  return reconcileLoan(tx, loan.id);
}

/** Creates a loan that has no application, and an account for its e-mail address. */
export async function createWalkInLoan(
  tx: TxContext,
  id: string,
  { email, ...terms }: RouteBody<typeof backOfficeRoutes.createLoan>
): Promise<LoanAccount> {
  assertNoFieldErrors(validateTerms(terms));
  const user = await findOrCreateUser(tx, email);
  return createLoan(tx, {
    ...terms,
    id,
    userId: user.id,
    applicationId: null,
    agreedRate: terms.annualRate,
    disbursementMethod: 'other',
  });
}
