import {
  getIsoWeekday,
  toSingaporeTime,
  type IsoDate,
  type Timestamp,
} from '../units/dates';
import type { BasisPoints, Cents } from '../units/money';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' '
);
const WEEKDAY_NAMES = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');

/** 129765 → `1297.65`. `amount` must not be negative. */
export function formatPlainAmount(amount: Cents): string {
  return `${Math.floor(amount / 100)}.${String(amount % 100).padStart(2, '0')}`;
}

/** 129765 → `1,297.65`. `amount` must not be negative. */
export function formatAmount(amount: Cents): string {
  return formatPlainAmount(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** 1000000 → `10,000`, and 1000050 → `10,000.50`. */
export function formatCompactAmount(amount: Cents): string {
  return formatAmount(amount).replace(/\.00$/, '');
}

/** 129765 → `S$1,297.65`, and -3226 → `−S$32.26`. */
export function formatMoney(amount: Cents): string {
  return `${amount < 0 ? '−' : ''}S$${formatAmount(Math.abs(amount))}`;
}

/** 50000 → `S$500`, for limits rather than amounts owed. */
export function formatCompactMoney(amount: Cents): string {
  return `S$${formatCompactAmount(amount)}`;
}

/** 1725 → `17.25%`. */
export function formatRate(rate: BasisPoints): string {
  return `${rate / 100}%`;
}

function formatMonth(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

export function formatWeekday(date: IsoDate): string {
  return WEEKDAY_NAMES[getIsoWeekday(date) - 1] ?? '';
}

export function formatDayOfMonth(date: IsoDate): string {
  return String(Number(date.slice(8, 10)));
}

/** `15 May` */
export function formatDayMonth(date: IsoDate): string {
  return `${formatDayOfMonth(date)} ${formatMonth(date)}`;
}

/** `Sat 15 May` */
export function formatWeekdayDate(date: IsoDate): string {
  return `${formatWeekday(date)} ${formatDayMonth(date)}`;
}

/** `May 2027` */
export function formatMonthYear(date: IsoDate): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}

/** `15 May 2027` */
export function formatDate(date: IsoDate): string {
  return `${formatDayOfMonth(date)} ${formatMonthYear(date)}`;
}

/** `2:30 pm`, in Singapore time. */
export function formatTime(instant: Date | Timestamp): string {
  const time = toSingaporeTime(instant);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}
