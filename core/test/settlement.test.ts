import { describe, expect, test } from 'vitest';
import { THREE_ON_TIME, computeState, createPayment } from './fixtures';

describe('a payment between the payoff and the quote', () => {
  const payments = [
    ...THREE_ON_TIME,
    createPayment('custom', 8_900_00, '2027-04-16'),
  ];

  test('ends the schedule and leaves part of the early fee owed', () => {
    const state = computeState('2027-04-16', { payments });
    expect(state.instalments).toHaveLength(4);
    expect(state.instalments[3]).toMatchObject({
      principalPart: 8_876_65,
      interestPart: 2_96,
      feesDue: 177_53,
      unpaidAmount: 157_14,
    });
  });

  test('earns no interest or late fee on that part', () => {
    expect(computeState('2028-01-01', { payments }).quote.total).toBe(157_14);
  });

  test('settles once the rest is paid', () => {
    const state = computeState('2028-01-01', {
      payments: [...payments, createPayment('custom', 157_14, '2027-06-01')],
    });
    expect(state).toMatchObject({
      status: 'settled',
      settledOn: '2027-06-01',
      refundDue: 0,
    });
  });

  test('settles with a refund when the early fee is waived', () => {
    const state = computeState('2027-04-16', {
      payments,
      waivers: [{ seq: 4, kind: 'early' }],
    });
    expect(state).toMatchObject({ status: 'settled', refundDue: 20_39 });
  });
});

test('an instalment payment that reaches the payoff carries no early fee', () => {
  const payments = [
    ...THREE_ON_TIME,
    createPayment('next_instalment', 8_879_61, '2027-04-16'),
  ];
  expect(computeState('2027-04-16', { payments })).toMatchObject({
    status: 'settled',
    fees: [],
  });
});

describe('an overpayment', () => {
  const payments = [createPayment('custom', 10_100_00, '2027-01-29')];
  const refunds = [{ amount: 50_00, refundedAt: '2027-02-01T10:00:00+08:00' }];

  test('settles the loan and is due back', () => {
    const state = computeState('2027-09-01', { payments });
    expect(state).toMatchObject({
      status: 'settled',
      settledOn: '2027-01-29',
      refundDue: 54_84,
    });
    expect(state.instalments).toHaveLength(1);
  });

  test('after settlement is due back whole', () => {
    const state = computeState('2027-09-01', {
      payments: [...payments, createPayment('custom', 20_00, '2027-08-01')],
    });
    expect(state).toMatchObject({
      settledOn: '2027-01-29',
      refundDue: 74_84,
      fees: [],
    });
  });

  test('is lowered by refunds made', () => {
    expect(computeState('2027-02-01', { payments, refunds }).refundDue).toBe(
      4_84
    );
  });

  test('that is reversed after a refund leaves the refund to recover', () => {
    expect(computeState('2027-02-01', { refunds }).refundDue).toBe(-50_00);
  });
});

describe('a settlement started just before midnight', () => {
  function computeStateAfterTransfer(amount, paidAt) {
    const request = {
      amount: 10_045_16,
      startedAt: '2027-01-29T23:58:00+08:00',
    };
    return computeState('2027-02-01', {
      payments: [
        createPayment('full_settlement', amount, '', { paidAt, request }),
      ],
    });
  }

  test('counts from its start when paid in full the next day', () => {
    expect(
      computeStateAfterTransfer(10_045_16, '2027-01-30T00:03:00+08:00')
    ).toMatchObject({
      status: 'settled',
      settledOn: '2027-01-29',
      refundDue: 0,
    });
  });

  test('counts from its arrival when paid two days later', () => {
    expect(
      computeStateAfterTransfer(10_045_16, '2027-01-31T00:00:00+08:00')
    ).toMatchObject({ status: 'active', payments: [{ date: '2027-01-31' }] });
  });

  test('counts from its arrival when paid short', () => {
    expect(
      computeStateAfterTransfer(10_000_00, '2027-01-30T00:03:00+08:00').payments
    ).toMatchObject([{ date: '2027-01-30' }]);
  });
});

test('an ordinary instalment started on its due date and paid the next day is late', () => {
  const request = { amount: 470_73, startedAt: '2027-02-15T23:58:00+08:00' };
  const payments = [
    createPayment('next_instalment', 470_73, '2027-02-16', { request }),
  ];
  expect(computeState('2027-02-16', { payments }).overdueTotal).toBe(60_00);
});

describe('a closed loan', () => {
  const closedOn = '2027-02-20';

  test('stops interest and fees on its closing day', () => {
    expect(computeState('2028-01-01', { closedOn })).toMatchObject({
      status: 'closed',
      quote: { total: 10_177_20 },
      nextLateFee: null,
    });
  });

  test('counts a later payment as made on that day', () => {
    const payments = [createPayment('custom', 10_177_20, '2027-12-01')];
    expect(computeState('2028-01-01', { closedOn, payments })).toMatchObject({
      status: 'settled',
      refundDue: 0,
    });
  });
});
