import type { ExtraPrincipal } from '../schedule/interest';
import type { ScheduleRow } from '../schedule/rows';
import { addCalendarDays, type IsoDate } from '../units/dates';
import type { Cents } from '../units/money';
import { findFee } from './fees';
import { getPeriod, type Ledger } from './ledger';

export const INSTALMENT_STATUSES = [
  'upcoming',
  'due',
  'paid',
  'partial',
  'overdue',
] as const;
export type InstalmentStatus = (typeof INSTALMENT_STATUSES)[number];

const DUE_WINDOW_DAYS = 7;

export interface Instalment extends ScheduleRow {
  /** The previous due date, or the loan's start date. */
  periodStartDate: IsoDate;
  dueDate: IsoDate;
  /** The extra principal paid during this instalment's period. */
  extras: ExtraPrincipal[];
  /** The fee charged, paid or not; 0 when it was waived. */
  feesDue: Cents;
  /** `amount + feesDue` */
  totalDue: Cents;
  /** Includes what was paid of the fee. */
  paidAmount: Cents;
  unpaidAmount: Cents;
  status: InstalmentStatus;
}

function getInstalmentStatus(
  {
    paidAmount,
    unpaidAmount,
    dueDate,
  }: Pick<Instalment, 'paidAmount' | 'unpaidAmount' | 'dueDate'>,
  today: IsoDate,
  dueWindowEnd: IsoDate
): InstalmentStatus {
  if (unpaidAmount === 0) {
    return 'paid';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  if (paidAmount > 0) {
    return 'partial';
  }
  return dueDate <= dueWindowEnd ? 'due' : 'upcoming';
}

export function listInstalments(ledger: Ledger): Instalment[] {
  const dueWindowEnd = addCalendarDays(ledger.date, DUE_WINDOW_DAYS);
  let unassigned = ledger.rowsPaid;
  return ledger.rows.map((row) => {
    const { startDate, dueDate, extras } = getPeriod(ledger, row);
    const fee = findFee(ledger, row.seq);
    const feesDue = fee && !fee.isWaived ? fee.amount : 0;
    const rowPaid = Math.min(unassigned, row.amount);
    unassigned -= rowPaid;
    const totalDue = row.amount + feesDue;
    const paidAmount = rowPaid + (fee?.paidAmount ?? 0);
    const unpaidAmount = totalDue - paidAmount;
    return {
      seq: row.seq,
      openingBalance: row.openingBalance,
      principalPart: row.principalPart,
      interestPart: row.interestPart,
      amount: row.amount,
      closingBalance: row.closingBalance,
      periodStartDate: startDate,
      dueDate,
      extras,
      feesDue,
      totalDue,
      paidAmount,
      unpaidAmount,
      status: getInstalmentStatus(
        { paidAmount, unpaidAmount, dueDate },
        ledger.date,
        dueWindowEnd
      ),
    };
  });
}
