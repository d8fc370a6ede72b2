import { describe, expect, test } from 'vitest';
import { countInstalments, estimateLoan } from '../src';
import { computeState } from './fixtures';

function estimateFor(principal, annualRate, tenure, tenureUnit = 'month') {
  return estimateLoan({ principal, annualRate, tenure, tenureUnit });
}

function listAmounts({ rows }) {
  return rows.map(({ amount }) => amount);
}

describe('amounts', () => {
  test.each([
    [10_000_00, 12_00, 24, 470_73, 470_86, 1_297_65],
    [5_000_00, 48_00, 12, 502_31, 502_29, 1_027_70],
    [500_00, 36_00, 120, 15_44, 20_26, 1_357_62],
  ])(
    '%i cents at %i basis points for %i months',
    (principal, rate, months, levelPayment, lastPayment, totalInterest) => {
      const estimate = estimateFor(principal, rate, months);
      expect(listAmounts(estimate)).toEqual([
        ...Array(months - 1).fill(levelPayment),
        lastPayment,
      ]);
      expect(estimate).toMatchObject({
        levelPayment,
        totalInterest,
        totalRepayable: principal + totalInterest,
      });
    }
  );

  test('an exact half cent is not lost to floating point', () => {
    expect(estimateFor(1_100_00, 30_00, 6).rows[1].interestPart).toBe(23_20);
  });

  test('a half cent rounds up, not to even', () => {
    expect(estimateFor(1_000_00, 24_00, 3).rows[1].interestPart).toBe(13_47);
  });

  test('a zero rate splits the principal evenly', () => {
    expect(listAmounts(estimateFor(1_000_00, 0, 3))).toEqual([
      333_33, 333_33, 333_34,
    ]);
  });
});

describe('payday loans in weeks', () => {
  const twoWeeks = {
    loanType: 'payday',
    principal: 1_000_00,
    annualRate: 36_00,
    tenure: 2,
    tenureUnit: 'week',
  };

  test('two weeks is one instalment at maturity', () => {
    expect(computeState('2027-01-15', {}, twoWeeks).instalments).toMatchObject([
      { dueDate: '2027-01-29', amount: 1_013_81 },
    ]);
  });

  test('the single instalment is also the level payment', () => {
    expect(estimateLoan(twoWeeks).levelPayment).toBe(1_013_81);
  });

  test('the payoff after 7 of 14 days has half the interest', () => {
    expect(computeState('2027-01-22', {}, twoWeeks).quote.payoff).toBe(
      1_006_90
    );
  });

  test('ten weeks is three monthly instalments', () => {
    expect(listAmounts(estimateFor(1_000_00, 36_00, 10, 'week'))).toEqual([
      353_53, 353_53, 353_53,
    ]);
  });

  test.each([
    [4, 1],
    [5, 2],
    [13, 3],
    [14, 4],
    [26, 6],
  ])('%i weeks has %i instalments', (tenure, expected) => {
    expect(countInstalments({ tenure, tenureUnit: 'week' })).toBe(expected);
  });
});

describe('due dates', () => {
  test.each([
    ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['2027-11-30', ['2027-12-30', '2028-01-30', '2028-02-29']],
  ])(
    'a loan from %s clamps to month ends and recovers',
    (startDate, expected) => {
      const { instalments } = computeState(
        startDate,
        {},
        { startDate, tenure: 3 }
      );
      expect(instalments.map(({ dueDate }) => dueDate)).toEqual(expected);
    }
  );
});
