import {
  formatDate,
  formatMoney,
  toSingaporeDate,
  type ExtraPrincipal,
  type FeeKind,
  type Instalment,
  type InstalmentStatus,
} from '@lunas/core';
import type { TransactionRow } from '../db/schema';
import type { LoanAccount } from '../loans/account';
import type { Table } from '../pdf/table';

const FEE_LABELS: Record<FeeKind, string> = {
  late: 'Late fee',
  early: 'Early repayment fee',
};

const INSTALMENT_STATUS_LABELS: Record<InstalmentStatus, string> = {
  upcoming: 'Upcoming',
  due: 'Due',
  paid: 'Paid',
  partial: 'Part paid',
  overdue: 'Overdue',
};

function buildPaymentTable({ state, transactions }: LoanAccount): Table {
  const references = new Map(
    transactions.map(({ id, reference }) => [id, reference])
  );
  return {
    title: 'Payments received',
    textColumns: { Date: 62, Reference: 68 },
    amountColumns: [
      'Amount',
      'Principal',
      'Interest',
      'Fees',
      'Overpaid',
      'Principal left',
    ],
    rows: state.payments.map(
      ({ id, date, amount, breakdown, outstandingPrincipal }) => [
        formatDate(date),
        references.get(id) ?? '',
        ...[
          amount,
          breakdown.principal,
          breakdown.interest,
          breakdown.fees,
          breakdown.refundDue,
          outstandingPrincipal,
        ].map(formatMoney),
      ]
    ),
  };
}

function buildFeeTable({ state }: LoanAccount): Table {
  return {
    title: 'Fees charged',
    textColumns: { Date: 62, Fee: 280 },
    amountColumns: ['Amount', 'Paid'],
    rows: state.fees.map((fee) => [
      formatDate(fee.chargedOn),
      `${FEE_LABELS[fee.kind]}, instalment ${fee.seq}`,
      formatMoney(fee.amount),
      fee.isWaived ? 'Waived' : formatMoney(fee.paidAmount),
    ]),
  };
}

function describeAdjustment({
  type,
  failureKind,
  feeKind,
  instalmentSeq,
}: TransactionRow): string | undefined {
  if (type === 'refund') {
    return 'Refund paid to you';
  }
  if (failureKind === 'reversed') {
    return 'Payment, later reversed';
  }
  return feeKind && failureKind === 'superseded'
    ? `${FEE_LABELS[feeKind]}, instalment ${instalmentSeq}, later cancelled`
    : undefined;
}

function buildAdjustmentTable({ transactions }: LoanAccount): Table {
  const rows: string[][] = [];
  const getTime = (row: TransactionRow): number =>
    Date.parse(row.paidAt ?? row.createdAt);
  const sortedTransactions = transactions.toSorted(
    (left, right) => getTime(left) - getTime(right)
  );
  for (const transaction of sortedTransactions) {
    const description = describeAdjustment(transaction);
    if (description) {
      const { paidAt, createdAt, reference, amount } = transaction;
      const date = formatDate(toSingaporeDate(paidAt ?? createdAt));
      rows.push([date, reference, description, formatMoney(amount)]);
    }
  }
  return {
    title: 'Refunds and corrections',
    textColumns: { Date: 62, Reference: 68, Description: 240 },
    amountColumns: ['Amount'],
    rows,
  };
}

function buildExtraRow({ date, amount }: ExtraPrincipal): string[] {
  return [
    '',
    formatDate(date),
    'Extra',
    ...[amount, 0, 0, amount, amount].map(formatMoney),
  ];
}

function buildInstalmentRow(instalment: Instalment): string[] {
  return [
    String(instalment.seq),
    formatDate(instalment.dueDate),
    INSTALMENT_STATUS_LABELS[instalment.status],
    ...[
      instalment.principalPart,
      instalment.interestPart,
      instalment.feesDue,
      instalment.totalDue,
      instalment.paidAmount,
    ].map(formatMoney),
  ];
}

function buildScheduleTable({ state }: LoanAccount): Table {
  return {
    title: 'Instalments and interest',
    textColumns: { 'No.': 30, 'Due date': 70, 'Status': 55 },
    amountColumns: ['Principal', 'Interest', 'Fee', 'Total', 'Paid'],
    rows: state.instalments.flatMap((instalment) => [
      ...instalment.extras.map(buildExtraRow),
      buildInstalmentRow(instalment),
    ]),
  };
}

/** Returns the statement's tables that have at least one row. */
export function listStatementTables(loan: LoanAccount): Table[] {
  return [
    buildPaymentTable(loan),
    buildFeeTable(loan),
    buildAdjustmentTable(loan),
    buildScheduleTable(loan),
  ].filter(({ rows }) => rows.length > 0);
}
