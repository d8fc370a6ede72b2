import { describe, expect, test } from 'vitest';
import {
  LOAN_TYPES,
  enforceRateCap,
  getDefaultRate,
  isTenureAllowed,
  validateLoanAmount,
  validateTerms,
} from '../src';
import { STANDARD_TERMS } from './fixtures';

test.each([
  [400_00, 'amount_out_of_range'],
  [500_00, undefined],
  [550_00, 'amount_not_in_steps'],
  [200_000_00, undefined],
  [200_100_00, 'amount_out_of_range'],
])('an amount of %i cents gives %s', (amount, expected) => {
  expect(validateLoanAmount(amount)).toBe(expected);
});

test.each([
  ['personal', 3, 60, 'month'],
  ['business', 3, 120, 'month'],
  ['foreigner', 3, 36, 'month'],
  ['payday', 1, 6, 'month'],
  ['payday', 1, 26, 'week'],
])('a %s loan runs %i to %i %ss', (loanType, min, max, tenureUnit) => {
  const results = [min - 1, min, max, max + 1].map((tenure) =>
    isTenureAllowed(loanType, { tenure, tenureUnit })
  );
  expect(results).toEqual([false, true, true, false]);
});

test('only a payday loan runs in weeks', () => {
  expect(
    validateTerms({ ...STANDARD_TERMS, tenureUnit: 'week' })
  ).toHaveProperty('tenureUnit');
});

test('default rates are the middle of each advertised range', () => {
  expect(LOAN_TYPES.map(getDefaultRate)).toEqual([17_25, 18_00, 20_00, 36_00]);
});

describe('legal ceilings', () => {
  const atCap = { ...STANDARD_TERMS, annualRate: 36_00 };

  test('52 months at 36% can be offered', () => {
    expect(validateTerms({ ...atCap, tenure: 52 })).toBeUndefined();
  });

  test('53 months at 36% cannot, as interest would pass the principal', () => {
    expect(validateTerms({ ...atCap, tenure: 53 }).tenure).toContain(
      'rule 12A'
    );
  });

  test('a late fee above S$60 cannot be offered', () => {
    expect(validateTerms({ ...atCap, lateFee: 60_01 }).lateFee).toContain(
      'rule 12(1)'
    );
  });

  test('a business loan is exempt', () => {
    expect(
      validateTerms({
        ...atCap,
        loanType: 'business',
        tenure: 120,
        lateFee: 200_00,
      })
    ).toBeUndefined();
  });
});

test.each([
  [
    { annualRate: 48_00, agreedRate: 48_00 },
    { annualRate: 36_00, agreedRate: 48_00 },
  ],
  [
    { annualRate: 48_00, agreedRate: 12_00 },
    { annualRate: 36_00, agreedRate: 48_00 },
  ],
  [
    { annualRate: 12_00, agreedRate: 12_00 },
    { annualRate: 12_00, agreedRate: 12_00 },
  ],
])('enforceRateCap turns %o into %o', (received, expected) => {
  expect(enforceRateCap(received)).toEqual(expected);
});
