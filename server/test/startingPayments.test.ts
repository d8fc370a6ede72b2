import { buildPayNowPayload } from '@lunas/core';
import { describe, expect, test } from 'vitest';
import { setUpBackend } from './support/backend';
import {
  countOutcomes,
  getFieldErrors,
  getOutcome,
  repeatCall,
} from './support/http';
import { INSTALMENT, openLoan } from './support/loans';

const backend = setUpBackend();

test('a pending payment counts for nothing', async () => {
  const loan = await openLoan(backend, '2027-02-10');
  const payment = await loan.startPayment();
  expect(await loan.fetchLoan()).toMatchObject({
    pendingPayment: { id: payment.id, status: 'pending' },
    outstandingPrincipal: 10_000_00,
  });
});

test('a settled loan takes no payment', async () => {
  const loan = await openLoan(backend, '2027-01-29');
  await loan.recordCash(10_045_16);
  expect(await getOutcome(loan.startPayment())).toBe('invalid_state');
});

test('a request made before another payment succeeded is refused', async () => {
  const loan = await openLoan(backend, '2027-02-10');
  await loan.recordCash(INSTALMENT);
  expect(await getOutcome(loan.startPayment({ paymentCount: 0 }))).toBe(
    'amount_changed'
  );
});

describe('transfer instructions', () => {
  test('hold the account, the reference and the PayNow code', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    const { reference, instructions } = await loan.startPayment();
    const payee = {
      payeeName: 'Example Credit Pte. Ltd.',
      uen: '202600000A',
      reference,
    };
    expect(instructions).toEqual({
      ...payee,
      bankName: 'Example Bank',
      bankAccount: '000-000000-0',
      payBy: '2027-02-11',
      payNowPayload: buildPayNowPayload({
        ...payee,
        amount: INSTALMENT,
        lastValidDate: '2027-02-11',
      }),
    });
  });

  test('ask for the same day on a due date', async () => {
    const loan = await openLoan(backend, '2027-02-15');
    expect((await loan.startPayment()).instructions.payBy).toBe('2027-02-15');
  });

  test('are the same when reopened days later', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    const payment = await loan.startPayment();
    await loan.advanceClock('2027-02-20');
    expect((await loan.fetchLoan()).pendingPayment).toEqual(payment);
  });
});

describe('the amount', () => {
  test.each([
    ['next_instalment', 530_73],
    ['overdue_total', 1_592_19],
    ['full_settlement', 10_683_63],
  ])('of %s must be the current one', async (option, amount) => {
    const loan = await openLoan(backend, '2027-04-20');
    expect(
      await getOutcome(loan.startPayment({ option, amount: amount - 1 }))
    ).toBe('amount_changed');
    expect(await getOutcome(loan.startPayment({ option, amount }))).toBe('ok');
  });

  test.each([
    [99, 'payment_below_minimum'],
    [10_045_17, 'payment_above_quote'],
  ])('of a custom payment of %i cents is %s', async (amount, expected) => {
    const loan = await openLoan(backend, '2027-01-29');
    expect(
      await getFieldErrors(loan.startPayment({ option: 'custom', amount }))
    ).toEqual({ amount: expected });
  });
});

describe('repeats', () => {
  test('parallel requests under different keys start one payment', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    expect(
      await countOutcomes(repeatCall(20, () => loan.startPayment()))
    ).toEqual({ ok: 1, payment_pending: 19 });
  });

  test('parallel requests under one key all return the one payment', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    const payments = await Promise.all(
      repeatCall(20, () => loan.startPayment({}, 'key'))
    );
    const [stored, ...duplicates] = await loan.listTransactions({
      type: 'payment',
    });
    expect(duplicates).toEqual([]);
    expect(payments).toEqual(Array(20).fill(stored));
  });

  test('a repeat after confirmation returns the confirmed payment', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    const confirmed = await loan.confirmPayment(
      await loan.startPayment({}, 'key')
    );
    expect(await loan.startPayment({}, 'key')).toEqual(confirmed);
  });

  test('the same key with another body is a conflict', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    await loan.startPayment({}, 'key');
    expect(
      await getOutcome(loan.startPayment({ option: 'custom' }, 'key'))
    ).toBe('idempotency_conflict');
  });

  test('a refused request leaves its key unused', async () => {
    const loan = await openLoan(backend, '2027-02-10');
    await getOutcome(loan.startPayment({ amount: 1_00 }, 'key'));
    expect(await getOutcome(loan.startPayment({}, 'key'))).toBe('ok');
  });

  test('two borrowers can use the same key', async () => {
    const loans = [
      await openLoan(backend, '2027-02-10'),
      await openLoan(backend, '2027-02-10'),
    ];
    for (const loan of loans) {
      expect(await loan.startPayment({}, 'key')).toMatchObject({
        loanId: loan.id,
      });
    }
  });
});
