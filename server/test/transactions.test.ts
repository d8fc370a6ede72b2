import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { expect, test } from 'vitest';
import { setUpBackend } from './support/backend';
import { repeatCall } from './support/http';
import { createLoan, openLoan } from './support/loans';

const backend = setUpBackend();

async function searchTransactions(query) {
  const page = await backend.backOffice.call(
    backOfficeRoutes.listTransactions,
    { query }
  );
  return page.items;
}

test('all four types are listed newest first', async () => {
  const loan = await openLoan(backend, '2027-02-20');
  await loan.recordCash(11_000_00);
  await loan.recordRefund(1_00);
  const transactions = await loan.listTransactions();
  expect(transactions.map(({ type }) => type)).toEqual([
    'refund',
    'payment',
    'fee',
    'disbursement',
  ]);
});

test('the list is filtered by loan', async () => {
  const loan = await openLoan(backend, '2027-01-20');
  const { id: loanId } = await createLoan(backend, { email: loan.email });
  expect(await loan.listTransactions({ loanId })).toMatchObject([{ loanId }]);
});

test('paging skips and repeats nothing, with equal times and new rows', async () => {
  const loan = await openLoan(backend, '2027-01-20');
  await Promise.all(repeatCall(6, () => loan.recordCash(1_00)));
  const expected = await loan.listTransactions();

  const collected = [];
  let cursor;
  do {
    const page = await loan.borrower.call(borrowerRoutes.listTransactions, {
      query: { cursor, limit: 2 },
    });
    collected.push(...page.items);
    cursor = page.nextCursor;
    await loan.recordCash(1_00);
  } while (cursor);

  expect(collected).toEqual(expected);
});

test('a reference matches whatever its case, spaces or dashes', async () => {
  const loan = await openLoan(backend, '2027-01-20');
  const payment = await loan.startPayment();
  const reference = payment.reference
    .toLowerCase()
    .replace(/^(...)(...)/, ' $1-$2 ');
  expect(await searchTransactions({ reference })).toEqual([payment]);
});

test('the back office finds pending payments by status', async () => {
  const loan = await openLoan(backend, '2027-01-20');
  const payment = await loan.startPayment();
  expect(
    await searchTransactions({ status: 'pending', loanId: loan.id })
  ).toEqual([payment]);
});
