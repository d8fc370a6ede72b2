import { borrowerRoutes } from '@lunas/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { waitForMail } from './support/accounts';
import { setUpBackend } from './support/backend';
import {
  countOutcomes,
  getFieldErrors,
  getOutcome,
  repeatCall,
} from './support/http';
import { INSTALMENT, callWithReason, openLoan } from './support/loans';

const backend = setUpBackend();
let loan;

describe('a transfer started on the due date', () => {
  let payment;

  beforeEach(async () => {
    loan = await openLoan(backend, '2027-02-15');
    payment = await loan.startPayment();
  });

  function cancelTransfer() {
    return loan.borrower.call(borrowerRoutes.cancelTransfer, {
      params: payment,
    });
  }

  async function fetchFirstInstalment() {
    return (await loan.fetchLoan()).instalments[0];
  }

  test('pays the instalment once confirmed', async () => {
    await loan.confirmPayment(payment);
    expect(await fetchFirstInstalment()).toMatchObject({ status: 'paid' });
  });

  test('gets a receipt by mail', async () => {
    await loan.confirmPayment(payment);
    const text = await waitForMail(backend, loan.email, /receipt/);
    for (const expected of [
      'S$470.73',
      'Date paid: 15 Feb 2027',
      'Principal: S$370.73',
      'Interest: S$100.00',
      'S$9,629.27',
      'due on 15 Mar 2027',
      '1 Example Street',
    ]) {
      expect(text).toContain(expected);
    }
  });

  test('earns no late fee when confirmed two days later', async () => {
    await loan.advanceClock('2027-02-17');
    await loan.confirmPayment(payment, { paidAt: '2027-02-15T21:00:00+08:00' });
    expect(await fetchFirstInstalment()).toMatchObject({
      status: 'paid',
      feesDue: 0,
    });
  });

  test('is credited with the amount that arrived', async () => {
    const confirmed = await loan.confirmPayment(payment, { amount: 400_00 });
    expect(confirmed).toMatchObject({
      amount: 400_00,
      requestedAmount: INSTALMENT,
    });
    expect(await fetchFirstInstalment()).toMatchObject({ paidAmount: 400_00 });
  });

  test.each([
    ['before it was started', '2027-01-15T00:00:00+08:00', 'ok'],
    ['before the loan started', '2027-01-14T23:59:59+08:00', 'invalid_input'],
    ['in the future', '2027-02-15T09:00:31+08:00', 'invalid_input'],
  ])('confirmed as paid %s (%s) is %s', async (_title, paidAt, expected) => {
    expect(await getOutcome(loan.confirmPayment(payment, { paidAt }))).toBe(
      expected
    );
  });

  test('is credited once by parallel confirmations', async () => {
    await Promise.all(repeatCall(5, () => loan.confirmPayment(payment)));
    expect((await loan.fetchLoan()).outstandingPrincipal).toBe(9_629_27);
  });

  test('cannot be confirmed again with another amount', async () => {
    await loan.confirmPayment(payment);
    expect(
      await getOutcome(loan.confirmPayment(payment, { amount: 1_00 }))
    ).toBe('invalid_state');
  });

  test('has one winner when confirmed and failed at once', async () => {
    const calls = [
      loan.confirmPayment(payment),
      callWithReason(backend, 'failPayment', payment),
    ];
    expect(await countOutcomes(calls)).toEqual({ ok: 1, invalid_state: 1 });
  });

  test('keeps the first reason when failed twice', async () => {
    await callWithReason(backend, 'failPayment', payment, 'Nothing arrived');
    expect(await callWithReason(backend, 'failPayment', payment)).toMatchObject(
      {
        status: 'failed',
        failureKind: 'rejected',
        reason: 'Nothing arrived',
      }
    );
  });

  test('can be cancelled repeatedly', async () => {
    await cancelTransfer();
    expect(await cancelTransfer()).toMatchObject({
      status: 'failed',
      failureKind: 'cancelled',
      instructions: null,
    });
  });

  test('frees the loan for another payment when cancelled', async () => {
    await cancelTransfer();
    expect(await getOutcome(loan.startPayment())).toBe('ok');
  });

  test('can be confirmed after it was cancelled', async () => {
    await cancelTransfer();
    expect(await loan.confirmPayment(payment)).toMatchObject({
      status: 'succeeded',
      reason: null,
    });
  });

  test('cannot be cancelled after it was confirmed', async () => {
    await loan.confirmPayment(payment);
    expect(await getOutcome(cancelTransfer())).toBe('invalid_state');
  });

  test('cannot be reversed while pending', async () => {
    expect(
      await getOutcome(callWithReason(backend, 'reversePayment', payment))
    ).toBe('invalid_state');
  });
});

describe('a loan whose quote is S$10,045.16', () => {
  beforeEach(async () => {
    loan = await openLoan(backend, '2027-01-29');
  });

  test('is settled by a payment started at 23:58 and paid at 00:03', async () => {
    await loan.advanceClock('2027-01-29', '23:58:00');
    const payment = await loan.startPayment({
      option: 'full_settlement',
      amount: 10_045_16,
    });
    backend.setClock('2027-01-30', '00:03:00');
    await loan.confirmPayment(payment);
    expect(await loan.fetchLoan()).toMatchObject({
      status: 'settled',
      refundDue: 0,
    });
  });

  test('is unchanged by a payment that is reversed twice', async () => {
    const before = await loan.fetchLoan();
    const payment = await loan.recordCash(10_045_16);
    await callWithReason(backend, 'reversePayment', payment);
    await callWithReason(backend, 'reversePayment', payment);
    expect(await loan.fetchLoan()).toEqual(before);
  });

  test('mails the reason for a reversal', async () => {
    await callWithReason(
      backend,
      'reversePayment',
      await loan.recordCash(100_00),
      'Returned by the bank'
    );
    expect(await waitForMail(backend, loan.email, /was reversed/)).toContain(
      'Reason: Returned by the bank'
    );
  });

  test('takes a payment from a clock that is 5 seconds ahead', async () => {
    const paidAt = new Date(
      Date.parse(backend.getTimestamp()) + 5_000
    ).toISOString();
    expect(await getOutcome(loan.recordCash(100_00, paidAt))).toBe('ok');
  });

  test('owes back an overpayment, less refunds made', async () => {
    await loan.recordCash(10_100_00);
    await loan.recordRefund(50_00);
    expect((await loan.fetchLoan()).refundDue).toBe(4_84);
  });

  test('refuses a refund above refundDue', async () => {
    await loan.recordCash(10_100_00);
    expect(await getFieldErrors(loan.recordRefund(54_85))).toHaveProperty(
      'amount'
    );
  });

  test('is refunded once by parallel refunds', async () => {
    await loan.recordCash(10_100_00);
    expect(
      await countOutcomes(repeatCall(5, () => loan.recordRefund(54_84)))
    ).toEqual({ ok: 1, invalid_input: 4 });
  });

  test('has a negative refundDue when a refunded payment is reversed', async () => {
    const payment = await loan.recordCash(10_100_00);
    await loan.recordRefund(54_84);
    await callWithReason(backend, 'reversePayment', payment);
    expect((await loan.fetchLoan()).refundDue).toBe(-54_84);
  });

  test('cannot have its disbursement reversed', async () => {
    const [disbursement] = await loan.listTransactions();
    expect(
      await getOutcome(callWithReason(backend, 'reversePayment', disbursement))
    ).toBe('invalid_state');
  });
});
