import { describe, expect, test } from 'vitest';
import { getLastFeeFreeDate } from '../src';
import {
  STANDARD_TERMS,
  THREE_ON_TIME,
  computeState,
  createPayment,
  listQuoteLines,
} from './fixtures';

const payAhead = () => createPayment('next_instalment', 470_73, '2027-02-05');

describe('worked figures', () => {
  test.each([
    ['nothing paid', '2027-01-29', [], [10_000_00, 45_16, 0, 0, 10_045_16]],
    [
      'nothing paid',
      '2027-02-20',
      [],
      [10_000_00, 117_20, 60_00, 0, 10_177_20],
    ],
    [
      'nothing paid',
      '2027-04-20',
      [],
      [10_000_00, 303_63, 180_00, 200_00, 10_683_63],
    ],
    [
      'three paid on time',
      '2027-04-15',
      THREE_ON_TIME,
      [8_876_65, 0, 0, 0, 8_876_65],
    ],
    [
      'three paid on time',
      '2027-04-16',
      THREE_ON_TIME,
      [8_876_65, 2_96, 0, 177_53, 9_057_14],
    ],
    [
      'one paid ahead',
      '2027-02-05',
      [payAhead()],
      [9_629_27, -32_26, 0, 0, 9_597_01],
    ],
    [
      'two paid ahead',
      '2027-02-05',
      [payAhead(), payAhead()],
      [9_254_83, -128_55, 0, 0, 9_126_28],
    ],
  ])('%s, on %s', (_history, date, payments, expected) => {
    expect(listQuoteLines(computeState(date, { payments }))).toEqual(expected);
  });
});

test('the quote separates the current period from earlier unpaid interest', () => {
  expect(computeState('2027-02-20').quote).toMatchObject({
    carriedInterest: 100_00,
    currentAccrual: { interest: 17_20, elapsedDays: 5, periodDays: 28 },
  });
});

test('nothing accrues after the last due date', () => {
  expect(computeState('2035-01-01').quote).toMatchObject({
    accruedInterest: 1_297_65,
    currentAccrual: null,
  });
});

describe('the early repayment fee', () => {
  test('is free through the start date plus the free days', () => {
    expect(getLastFeeFreeDate(STANDARD_TERMS)).toBe('2027-04-15');
  });

  test('is 0 once the last instalment is current', () => {
    expect(computeState('2028-12-16').quote).toMatchObject({
      earlyFee: 0,
      earlyFeeBasis: 'last_instalment',
    });
  });

  test('is cut to the legal ceiling on all fees', () => {
    const terms = {
      principal: 500_00,
      annualRate: 36_00,
      tenure: 12,
      earlyFeePct: 10_00,
    };
    expect(computeState('2027-07-20', {}, terms).quote).toMatchObject({
      earlyFee: 37_25,
      earlyFeeBasis: 'cut_to_ceiling',
    });
  });
});

describe('against paying to the end', () => {
  test('settling usually saves money', () => {
    expect(
      computeState('2027-04-29', { payments: THREE_ON_TIME }).settlementSaving
    ).toBe(789_86);
  });

  test('settling costs more when the early fee exceeds the interest left', () => {
    expect(
      computeState('2027-01-20', {}, { annualRate: 0, earlyFeeFreeDays: 0 })
        .settlementSaving
    ).toBe(-200_00);
  });
});
