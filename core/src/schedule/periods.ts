import type { Tenure } from '../terms/types';
import {
  addCalendarDays,
  addCalendarMonths,
  type IsoDate,
} from '../units/dates';
import { countInstalments, isShorterThanMonth } from './repaymentPlan';

/** The days after `startDate` through `dueDate`. */
export interface Period {
  seq: number;
  /** The previous due date, or the loan's start date for period 1. */
  startDate: IsoDate;
  dueDate: IsoDate;
}

/** Due dates count from the loan's start, so a short month moves no later one. */
export function listPeriods(terms: Tenure & { startDate: IsoDate }): Period[] {
  const periods: Period[] = [];
  let startDate = terms.startDate;
  for (let seq = 1; seq <= countInstalments(terms); seq++) {
    const dueDate = isShorterThanMonth(terms)
      ? addCalendarDays(terms.startDate, 7 * terms.tenure)
      : addCalendarMonths(terms.startDate, seq);
    periods.push({ seq, startDate, dueDate });
    startDate = dueDate;
  }
  return periods;
}
