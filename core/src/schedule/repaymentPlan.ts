import { applyRateCap } from '../terms/rateCap';
import type { ScheduleTerms, Tenure } from '../terms/types';
import {
  BASIS_POINTS_PER_UNIT,
  divideHalfUp,
  type Cents,
} from '../units/money';

/** An exact ratio of two integers. */
export interface Fraction {
  numerator: number;
  denominator: number;
}

/** What the terms fix for the whole life of a loan. */
export interface RepaymentPlan {
  principal: Cents;
  instalmentCount: number;
  periodRate: Fraction;
  levelPayment: Cents;
}

/** 4.345 */
const WEEKS_PER_MONTH: Fraction = { numerator: 869, denominator: 200 };

export function countInstalments({ tenure, tenureUnit }: Tenure): number {
  return tenureUnit === 'month'
    ? tenure
    : Math.ceil(
        (tenure * WEEKS_PER_MONTH.denominator) / WEEKS_PER_MONTH.numerator
      );
}

/** A loan of 1 to 4 weeks has a single instalment, at maturity. */
export function isShorterThanMonth(tenure: Tenure): boolean {
  return tenure.tenureUnit === 'week' && countInstalments(tenure) === 1;
}

function getPeriodRate(terms: ScheduleTerms): Fraction {
  const monthlyRate: Fraction = {
    numerator: applyRateCap(terms.annualRate),
    denominator: 12 * BASIS_POINTS_PER_UNIT,
  };
  if (!isShorterThanMonth(terms)) {
    return monthlyRate;
  }
  return {
    numerator:
      monthlyRate.numerator * terms.tenure * WEEKS_PER_MONTH.denominator,
    denominator: monthlyRate.denominator * WEEKS_PER_MONTH.numerator,
  };
}

/** P = A·r ÷ (1 − (1 + r)^−n), in exact integers, rounded half up once. */
function computeLevelPayment(
  principal: Cents,
  rate: Fraction,
  instalmentCount: number
): Cents {
  if (rate.numerator === 0) {
    return divideHalfUp(principal, instalmentCount);
  }
  const exponent = BigInt(instalmentCount);
  const growthNumerator = BigInt(rate.denominator + rate.numerator) ** exponent;
  const growthDenominator = BigInt(rate.denominator) ** exponent;
  const dividend = BigInt(principal * rate.numerator) * growthNumerator;
  const divisor =
    BigInt(rate.denominator) * (growthNumerator - growthDenominator);
  return Number((2n * dividend + divisor) / (2n * divisor));
}

export function createRepaymentPlan(terms: ScheduleTerms): RepaymentPlan {
  const instalmentCount = countInstalments(terms);
  const periodRate = getPeriodRate(terms);
  return {
    principal: terms.principal,
    instalmentCount,
    periodRate,
    levelPayment: computeLevelPayment(
      terms.principal,
      periodRate,
      instalmentCount
    ),
  };
}
