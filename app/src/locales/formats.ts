import {
  formatAmount,
  formatCompactMoney,
  formatDate,
  formatDayMonth,
  formatMoney,
  formatRate,
  formatTime,
  formatWeekdayDate,
  toSingaporeDate,
  type BasisPoints,
  type Timestamp,
} from '@lunas/core';

/** Gives `1.4375%` where the twelfth is exact and `10% ÷ 12` where it is not. */
function formatMonthlyRate(annualRate: BasisPoints): string {
  return annualRate % 3 === 0
    ? `${annualRate / 1200}%`
    : `${formatRate(annualRate)} ÷ 12`;
}

/** The formats that strings can name, as in `{{amount, money}}`. */
export const FORMATS = {
  money: formatMoney,
  compactMoney: formatCompactMoney,
  amount: formatAmount,
  rate: formatRate,
  monthlyRate: formatMonthlyRate,
  date: formatDate,
  dayMonth: formatDayMonth,
  weekdayDate: formatWeekdayDate,
  dateAndTime: (at: Timestamp): string =>
    `${formatDate(toSingaporeDate(at))}, ${formatTime(at)}`,
  weekdayAndTime: (at: Timestamp): string =>
    `${formatWeekdayDate(toSingaporeDate(at))}, ${formatTime(at)}`,
};
