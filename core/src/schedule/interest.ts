import { countDaysBetween, type IsoDate } from '../units/dates';
import { divideHalfUp, sumAmounts, type Cents } from '../units/money';
import type { Period } from './periods';
import type { Fraction } from './repaymentPlan';

/** Principal paid beyond the current instalment. It belongs to no row. */
export interface ExtraPrincipal {
  paymentId: string;
  date: IsoDate;
  amount: Cents;
}

/** A period, and the extra principal paid during it. */
export interface PeriodActivity extends Period {
  extras: ExtraPrincipal[];
}

/** Returns a whole period's interest on a balance that does not change. */
export function computeInterest(rate: Fraction, balance: Cents): Cents {
  return divideHalfUp(balance * rate.numerator, rate.denominator);
}

/**
 * Returns the interest that `period` has earned through `date`, day by day.
 * Extra principal leaves the balance on the day it is paid.
 */
export function computeAccruedInterest(
  rate: Fraction,
  openingBalance: Cents,
  period: PeriodActivity,
  date: IsoDate
): Cents {
  const centDays =
    openingBalance * countDaysBetween(period.startDate, date) -
    sumAmounts(
      period.extras,
      (extra) => extra.amount * countDaysBetween(extra.date, date)
    );
  const periodDays = countDaysBetween(period.startDate, period.dueDate);
  return divideHalfUp(centDays * rate.numerator, periodDays * rate.denominator);
}
