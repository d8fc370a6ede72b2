import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { describe, expect, test } from 'vitest';
import { setUpBackend } from './support/backend';
import { getOutcome, repeatCall } from './support/http';
import {
  INSTALMENT,
  callWithReason,
  createLoan,
  openLoan,
} from './support/loans';

const backend = setUpBackend();

async function countStoredFees(loanIds) {
  const rows = await backend.query(
    "select from transactions where type = 'fee' and loan_id = any($1)",
    [loanIds]
  );
  return rows.length;
}

describe('without the nightly run', () => {
  test('a loan becomes overdue at midnight in Singapore', async () => {
    const loan = await openLoan(backend, '2027-02-15');
    await loan.advanceClock('2027-02-15', '23:59:59');
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'active',
      fees: [],
    });

    backend.setClock('2027-02-16', '00:00:00');
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'overdue',
      fees: [{ amount: 60_00 }],
    });
  });

  test('the list of loans has the fee', async () => {
    const loan = await openLoan(backend, '2027-02-16');
    const { items } = await loan.borrower.call(borrowerRoutes.listLoans);
    expect(items).toMatchObject([{ fees: [{ amount: 60_00 }] }]);
  });

  test('transactions list each fee on the day it was charged', async () => {
    const loan = await openLoan(backend, '2027-04-01');
    expect(await loan.listTransactions({ type: 'fee' })).toMatchObject([
      {
        instalmentSeq: 2,
        feeKind: 'late',
        createdAt: '2027-03-15T16:00:00.000Z',
      },
      {
        instalmentSeq: 1,
        feeKind: 'late',
        createdAt: '2027-02-15T16:00:00.000Z',
      },
    ]);
  });

  test('the back office finds the loan by status overdue', async () => {
    const { id } = await createLoan(backend);
    backend.setClock('2027-02-16');
    const { items } = await backend.backOffice.call(
      backOfficeRoutes.listLoans,
      { query: { status: 'overdue' } }
    );
    expect(items.map((loan) => loan.id)).toContain(id);
  });
});

describe('when the history changes', () => {
  test.each([
    [
      '2027-02-15',
      {
        status: 'failed',
        failureKind: 'superseded',
        reason: expect.any(String),
      },
    ],
    ['2027-02-17', { status: 'succeeded' }],
  ])(
    'the fee follows the day paid, %s, not the day recorded',
    async (date, expectedFee) => {
      const loan = await openLoan(backend, '2027-02-20');
      await loan.recordCash(INSTALMENT, `${date}T12:00:00+08:00`);
      expect((await loan.fetchLoan()).fees).toMatchObject([expectedFee]);
    }
  );

  test('two payments that add up to the instalment earn no fee', async () => {
    const loan = await openLoan(backend, '2027-02-15');
    await loan.recordCash(100_02);
    await loan.recordCash(370_71);
    await loan.advanceClock('2027-02-16');
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'active',
      fees: [],
    });
  });

  test('reversing the payment that cancelled a fee charges it again', async () => {
    const loan = await openLoan(backend, '2027-02-20');
    const payment = await loan.recordCash(
      INSTALMENT,
      '2027-02-15T12:00:00+08:00'
    );
    await callWithReason(backend, 'reversePayment', payment);
    expect((await loan.fetchLoan()).fees).toMatchObject([
      { status: 'failed' },
      { status: 'succeeded' },
    ]);
  });

  test.each([
    [10_00, 'succeeded'],
    [INSTALMENT, 'failed'],
  ])(
    '%i cents taken by a server still before midnight leave the fee %s',
    async (amount, status) => {
      const loan = await openLoan(backend, '2027-02-16');
      await loan.fetchLoan();
      backend.setClock('2027-02-15', '23:59:59');
      await loan.recordCash(amount);
      backend.setClock('2027-02-16');
      expect((await loan.fetchLoan()).fees).toMatchObject([{ status }]);
    }
  );

  test('settling after the free period lists the early fee', async () => {
    const loan = await openLoan(backend, '2027-04-20');
    await loan.recordCash(10_683_63);
    const [latestFee] = await loan.listTransactions({ type: 'fee' });
    expect(latestFee).toMatchObject({ feeKind: 'early', amount: 200_00 });
  });
});

describe('waiving', () => {
  function waiveFee({ id }, seq, reason) {
    return callWithReason(backend, 'waiveFee', { id, seq }, reason);
  }

  test('a waived fee stays listed with the first reason given', async () => {
    const loan = await openLoan(backend, '2027-02-20');
    await waiveFee(loan, 1, 'Goodwill');
    await waiveFee(loan, 1, 'Repeated');
    expect((await loan.fetchLoan()).fees).toMatchObject([
      { status: 'failed', failureKind: 'waived', reason: 'Goodwill' },
    ]);
  });

  test('money that paid a waived fee goes to the next instalment', async () => {
    const loan = await openLoan(backend, '2027-02-20');
    await loan.confirmPayment(await loan.startPayment({ amount: 530_73 }));
    const { instalments } = await waiveFee(loan, 1);
    expect(instalments[1]).toMatchObject({
      status: 'partial',
      paidAmount: 60_00,
    });
  });

  test.each([
    [2, 'invalid_state'],
    [25, 'not_found'],
  ])(
    'waiving on instalment %i, which has no fee, is %s',
    async (seq, expected) => {
      expect(await getOutcome(waiveFee(await createLoan(backend), seq))).toBe(
        expected
      );
    }
  );
});

describe('the nightly run', () => {
  test('charges one fee when it runs twice at once, during reads', async () => {
    const loan = await openLoan(backend, '2027-02-16');
    await Promise.all([
      ...repeatCall(2, () => backend.runJob('chargeLateFees')),
      ...repeatCall(10, () => loan.fetchLoan()),
      ...repeatCall(10, () => loan.listTransactions()),
    ]);
    expect(await countStoredFees([loan.id])).toBe(1);
  });

  test('charges more loans than fit in one batch', async () => {
    const loans = await Promise.all(repeatCall(201, () => createLoan(backend)));
    backend.setClock('2027-02-16');
    await backend.runJob('chargeLateFees');
    expect(await countStoredFees(loans.map(({ id }) => id))).toBe(201);
  });
});
