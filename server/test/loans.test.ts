import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { describe, expect, test } from 'vitest';
import { createEmail, listMail, signInBorrower } from './support/accounts';
import { setUpBackend } from './support/backend';
import { getFieldErrors, getOutcome, repeatCall } from './support/http';
import {
  INSTALMENT,
  LOAN_TERMS,
  callWithReason,
  createLoan,
  openLoan,
} from './support/loans';

const backend = setUpBackend();

const THREE_PAYMENTS_ON_TIME = ['02', '03', '04'].map((month) => ({
  amount: INSTALMENT,
  method: 'cash',
  paidAt: `2027-${month}-15T12:00:00+08:00`,
}));

describe('reading', () => {
  test('a loan has its schedule', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    const { instalments } = await loan.fetchLoan();
    expect(instalments).toHaveLength(24);
    expect(instalments[0]).toMatchObject({
      dueDate: '2027-02-15',
      principalPart: 370_73,
      interestPart: 100_00,
    });
  });

  test("a loan has today's settlement quote", async () => {
    const loan = await openLoan(backend, '2027-04-20');
    expect((await loan.fetchLoan()).settlementQuote).toEqual({
      asOf: '2027-04-20',
      outstandingPrincipal: 10_000_00,
      accruedInterest: 303_63,
      unpaidFees: 180_00,
      earlyFee: 200_00,
      total: 10_683_63,
    });
  });

  test('parallel reads of a loan succeed only for its borrower', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    const clients = [loan.borrower, await signInBorrower(backend)];
    const outcomes = await Promise.all(
      repeatCall(20, (index) =>
        getOutcome(
          clients[index % 2].call(borrowerRoutes.getLoan, { params: loan })
        )
      )
    );
    expect(outcomes).toEqual(Array(10).fill(['ok', 'not_found']).flat());
  });

  test("a borrower's loans are listed newest first", async () => {
    const email = createEmail();
    for (const startDate of ['2026-06-01', '2027-01-10', '2026-01-01']) {
      await createLoan(backend, { email, startDate });
    }
    const borrower = await signInBorrower(backend, email);
    const { items } = await borrower.call(borrowerRoutes.listLoans);
    expect(items.map(({ startDate }) => startDate)).toEqual([
      '2027-01-10',
      '2026-06-01',
      '2026-01-01',
    ]);
  });
});

describe('creating', () => {
  test('a loan agreed at 48% is computed at 36%', async () => {
    const loan = await createLoan(backend, {
      principal: 5_000_00,
      annualRate: 48_00,
      tenure: 12,
    });
    expect(loan).toMatchObject({
      agreedRate: 48_00,
      annualRate: 36_00,
      nextInstalmentAmount: 502_31,
    });
  });

  test.each([
    ['lateFee', { lateFee: 60_01 }, 'rule 12(1)'],
    ['tenure', { annualRate: 36_00, tenure: 53 }, 'rule 12A'],
    ['tenure', { tenure: 61 }, '3 to 60'],
    ['principal', { principal: 550_00 }, 'steps'],
    ['startDate', { startDate: '2027-01-16' }, 'after'],
    ['payments.0.paidAt', { payments: THREE_PAYMENTS_ON_TIME }, 'future'],
  ])('an invalid %s is refused with its rule', async (field, terms, rule) => {
    expect(await getFieldErrors(createLoan(backend, terms))).toEqual({
      [field]: expect.stringContaining(rule),
    });
  });

  test('imported payments made on time leave no fee', async () => {
    backend.setClock('2027-04-16');
    const loan = await createLoan(backend, {
      payments: THREE_PAYMENTS_ON_TIME,
    });
    expect(loan).toMatchObject({
      fees: [],
      settlementQuote: { total: 9_057_14 },
    });
  });

  test('imported payments send no mail', async () => {
    const email = createEmail();
    backend.setClock('2027-04-16');
    await createLoan(backend, { email, payments: THREE_PAYMENTS_ON_TIME });
    await expect
      .poll(() => backend.query('select from graphile_worker.jobs'))
      .toEqual([]);
    expect(listMail(backend, email, /./)).toEqual([]);
  });

  test('parallel requests under one key create one loan', async () => {
    const request = {
      body: { ...LOAN_TERMS, email: createEmail() },
      idempotencyKey: 'one-loan',
    };
    const loans = await Promise.all(
      repeatCall(5, () =>
        backend.backOffice.call(backOfficeRoutes.createLoan, request)
      )
    );
    expect(new Set(loans.map(({ id }) => id)).size).toBe(1);
  });
});

describe('closing', () => {
  test('interest and fees stop on the day a loan is closed', async () => {
    const loan = await openLoan(backend, '2027-02-20');
    await callWithReason(backend, 'closeLoan', loan, 'Written off');
    await loan.advanceClock('2027-08-01');
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'closed',
      closeReason: 'Written off',
      settlementQuote: { total: 10_177_20 },
    });
  });

  test('closing again keeps the first date', async () => {
    const loan = await createLoan(backend);
    await callWithReason(backend, 'closeLoan', loan);
    backend.setClock('2027-03-01');
    const { history } = await callWithReason(backend, 'closeLoan', loan);
    expect(history.closedOn).toBe('2027-01-15');
  });

  test('a settled loan cannot be closed', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    await loan.recordCash(10_045_16);
    expect(await getOutcome(callWithReason(backend, 'closeLoan', loan))).toBe(
      'invalid_state'
    );
  });
});
