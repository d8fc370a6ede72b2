import { describe, expect, test } from 'vitest';
import {
  computeState,
  createPayment,
  listQuoteLines,
  listStatuses,
} from './fixtures';

test('a payment goes to the oldest instalment first: fee, interest, principal', () => {
  const state = computeState('2027-04-20', {
    payments: [createPayment('custom', 600_00, '2027-04-20')],
  });
  expect(state.payments[0].breakdown).toEqual({
    fees: 120_00,
    interest: 109_27,
    principal: 370_73,
    refundDue: 0,
  });
  expect(listStatuses(state, 2)).toEqual(['paid', 'overdue']);
  expect(state.overdueTotal).toBe(992_19);
});

test('instalment payments can run ahead of the schedule', () => {
  const payments = [1, 2].map(() =>
    createPayment('next_instalment', 470_73, '2027-02-05')
  );
  expect(listStatuses(computeState('2027-02-05', { payments }), 3)).toEqual([
    'paid',
    'paid',
    'upcoming',
  ]);
});

test('a payment after the day asked for is left out', () => {
  const payments = [createPayment('custom', 100_00, '2027-02-06')];
  expect(computeState('2027-02-05', { payments })).toEqual(
    computeState('2027-02-05')
  );
});

test('payments with equal times apply in the order recorded', () => {
  const payments = [
    createPayment('custom', 500_00, '2027-02-05'),
    createPayment('next_instalment', 470_73, '2027-02-05'),
  ];
  expect(listStatuses(computeState('2027-02-05', { payments }), 2)).toEqual([
    'paid',
    'paid',
  ]);
  expect(
    listStatuses(
      computeState('2027-02-05', { payments: payments.toReversed() }),
      2
    )
  ).toEqual(['paid', 'upcoming']);
});

describe('extra principal', () => {
  test('keeps the level payment and ends the loan sooner', () => {
    const state = computeState('2027-02-15', {
      payments: [createPayment('custom', 2_470_73, '2027-02-15')],
    });
    expect(state.instalments.map(({ amount }) => amount)).toEqual([
      ...Array(18).fill(470_73),
      363_21,
    ]);
    expect(state.totalInterest).toBe(836_35);
  });

  test('splits a row that was paid ahead anew, and returns interest', () => {
    const state = computeState('2027-01-29', {
      payments: [
        createPayment('next_instalment', 470_73, '2027-01-20'),
        createPayment('custom', 2_000_00, '2027-01-29'),
      ],
    });
    expect(state.payments[1].breakdown).toMatchObject({
      principal: 2_010_97,
      interest: -10_97,
    });
    expect(state.instalments[0]).toMatchObject({
      principalPart: 381_70,
      interestPart: 89_03,
    });
    expect(listQuoteLines(state)).toEqual([7_618_30, -43_87, 0, 0, 7_574_43]);
  });

  test('is what the excess of a larger transfer becomes', () => {
    const request = { amount: 470_73, startedAt: '2027-02-15T09:00:00+08:00' };
    const payments = [
      createPayment('next_instalment', 500_00, '2027-02-15', { request }),
    ];
    expect(
      computeState('2027-02-15', { payments }).instalments[0].extras
    ).toMatchObject([{ amount: 29_27 }]);
  });
});
