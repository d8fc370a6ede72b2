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
  type Timestamp,
} from '@lunas/core';

/** The formats that strings can name, as in `{{amount, money}}`. */
export const FORMATS = {
  money: formatMoney,
  compactMoney: formatCompactMoney,
  amount: formatAmount,
  rate: formatRate,
  date: formatDate,
  dayMonth: formatDayMonth,
  weekdayDate: formatWeekdayDate,
  dateAndTime: (at: Timestamp): string =>
    `${formatDate(toSingaporeDate(at))}, ${formatTime(at)}`,
  weekdayAndTime: (at: Timestamp): string =>
    `${formatWeekdayDate(toSingaporeDate(at))}, ${formatTime(at)}`,
};
