import { expect, test } from 'vitest';
import { getRepaidPercent, splitPaidAmount } from '../src';
import { computeState, createPayment } from './fixtures';

test('a loan with any principal left is below 100% repaid', () => {
  const payments = [createPayment('custom', 9_999_00, '2027-01-15')];
  expect(getRepaidPercent(computeState('2027-01-15', { payments }))).toBe(99);
});

test('the money on a part-paid instalment splits into fee, interest and principal', () => {
  const state = computeState('2027-02-20', {
    payments: [createPayment('custom', 200_00, '2027-02-20')],
  });
  expect(splitPaidAmount(state, state.instalments[0])).toEqual({
    fees: 60_00,
    interest: 100_00,
    principal: 40_00,
  });
});
