import { describe, expect, test } from 'vitest';
import { toSingaporeDate } from '../src';
import { computeState, createPayment, listStatuses } from './fixtures';

const SMALL_LOAN = { principal: 500_00, annualRate: 36_00, tenure: 12 };

test.each([
  ['2027-02-15T15:59:59Z', 'active'],
  ['2027-02-15T16:00:00Z', 'overdue'],
])('an unpaid loan at %s is %s by the Singapore day', (instant, expected) => {
  expect(computeState(toSingaporeDate(instant)).status).toBe(expected);
});

test.each([
  ['2027-02-07', 'upcoming'],
  ['2027-02-08', 'due'],
  ['2027-02-15', 'due'],
  ['2027-02-16', 'overdue'],
])('on %s the first instalment is %s', (date, expected) => {
  expect(listStatuses(computeState(date), 1)).toEqual([expected]);
});

test('an overdue instalment gets one fee, dated the day after its due date', () => {
  expect(computeState('2027-03-15').fees).toMatchObject([
    { seq: 1, kind: 'late', chargedOn: '2027-02-16', amount: 60_00 },
  ]);
});

test.each([
  ['2027-02-20', 530_73],
  ['2027-04-20', 1_592_19],
])('the overdue total on %s includes the fees', (date, expected) => {
  expect(computeState(date).overdueTotal).toBe(expected);
});

test('an overdue loan names its next fee', () => {
  expect(computeState('2027-02-20').nextLateFee).toEqual({
    dueDate: '2027-03-15',
    chargedOn: '2027-03-16',
    amount: 60_00,
  });
});

test('a late fee of 0 is no fee', () => {
  expect(computeState('2027-04-20', {}, { lateFee: 0 })).toMatchObject({
    fees: [],
    nextLateFee: null,
  });
});

test('two part payments that add up to the instalment leave no fee', () => {
  const payments = [100_02, 370_71].map((amount) =>
    createPayment('custom', amount, '2027-02-15')
  );
  const state = computeState('2027-02-16', { payments });
  expect(listStatuses(state, 1)).toEqual(['paid']);
  expect(state.fees).toEqual([]);
});

test.each([
  ['2027-02-15', 0],
  ['2027-02-17', 1],
])('an instalment really paid on %s has %i fees', (date, feeCount) => {
  const payments = [createPayment('custom', 470_73, date)];
  expect(computeState('2027-02-20', { payments }).fees).toHaveLength(feeCount);
});

test('money paid before a fee was charged never moves to it', () => {
  const payments = [createPayment('custom', 400_00, '2027-02-10')];
  expect(computeState('2027-02-20', { payments }).paid).toMatchObject({
    interest: 100_00,
    principal: 300_00,
    fees: 0,
  });
});

test('money that paid a waived fee flows on', () => {
  const state = computeState('2027-02-20', {
    payments: [createPayment('next_instalment', 530_73, '2027-02-20')],
    waivers: [{ seq: 1, kind: 'late' }],
  });
  expect(state.instalments.slice(0, 2)).toMatchObject([
    { status: 'paid', feesDue: 0 },
    { status: 'partial', paidAmount: 60_00 },
  ]);
});

describe('the legal ceiling', () => {
  test('cuts the fee that would pass it, and charges none after', () => {
    const state = computeState('2029-01-01', {}, SMALL_LOAN);
    expect(state.fees.map(({ amount }) => amount)).toEqual([
      ...Array(6).fill(60_00),
      37_25,
    ]);
    expect(state.quote.total).toBe(1_000_00);
  });

  test('counts waived fees', () => {
    const waivers = [{ seq: 1, kind: 'late' }];
    expect(
      computeState('2029-01-01', { waivers }, SMALL_LOAN).quote.total
    ).toBe(940_00);
  });

  test('does not apply to a business loan', () => {
    expect(
      computeState('2029-01-01', {}, { ...SMALL_LOAN, loanType: 'business' })
        .quote.unpaidFees
    ).toBe(720_00);
  });
});
