import {
  RATE_CAP,
  countInstalments,
  exceedsRateCap,
  formatDate,
  formatMoney,
  formatRate,
  maskIdNumber,
  type BasisPoints,
  type LoanState,
  type LoanTerms,
  type PaymentMethod,
  type Profile,
  type Quote,
  type Tenure,
} from '@lunas/core';

// The borrower-facing text that PDFs and mail share.

export type Field = [label: string, value: string];

export interface Section {
  title: string;
  fields: Field[];
}

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  wallet: 'Phone wallet',
  bank_transfer: 'Bank transfer',
  cash: 'Cash',
  other: 'Other',
};

function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function describeTenure(terms: Tenure): string {
  const tenure = formatCount(terms.tenure, terms.tenureUnit);
  const instalmentCount = countInstalments(terms);
  return terms.tenureUnit === 'week' && instalmentCount > 1
    ? `${tenure}, repaid as ${instalmentCount} monthly instalments`
    : tenure;
}

export function listBorrowerFields(profile: Profile): Field[] {
  if (!profile.complete) {
    return [['E-mail', profile.email]];
  }
  return [
    ['Name', profile.fullName],
    [
      profile.idType === 'PASSPORT' ? 'Passport' : profile.idType,
      maskIdNumber(profile.idNumber),
    ],
    ['Address', profile.address],
  ];
}

export function listTermsFields(
  terms: Omit<LoanTerms, 'loanType' | 'startDate'>
): Field[] {
  const { lateFee, earlyFeePct, earlyFeeFreeDays } = terms;
  const freePeriod =
    earlyFeeFreeDays > 0
      ? `, after the first ${formatCount(earlyFeeFreeDays, 'day')}`
      : '';
  return [
    ['Principal', formatMoney(terms.principal)],
    ['Interest rate', `${formatRate(terms.annualRate)} a year`],
    ['Tenure', describeTenure(terms)],
    [
      'Late fee',
      lateFee > 0 ? `${formatMoney(lateFee)} for each late instalment` : 'None',
    ],
    [
      'Early repayment fee',
      earlyFeePct > 0
        ? `${formatRate(earlyFeePct)} of the principal still owed${freePeriod}`
        : 'None',
    ],
  ];
}

/** Returns one note for a rate agreed above the cap, and otherwise none. */
export function listRateCapNotes({
  agreedRate,
}: {
  agreedRate: BasisPoints;
}): string[] {
  if (!exceedsRateCap(agreedRate)) {
    return [];
  }
  const cap = formatRate(RATE_CAP);
  return [
    `The agreed rate of ${formatRate(agreedRate)} a year is above the ${cap} cap. All your interest is worked out at ${cap}.`,
  ];
}

/** The lines that add up to `quote.payoff`. */
export function listPayoffFields(quote: Quote): Field[] {
  return [
    ['Principal still owed', formatMoney(quote.outstandingPrincipal)],
    [
      quote.accruedInterest < 0 ? 'Interest paid ahead' : 'Interest owed',
      formatMoney(quote.accruedInterest),
    ],
    ['Fees owed', formatMoney(quote.unpaidFees)],
  ];
}

export function describeNextDue(state: LoanState): string {
  const { nextInstalment, quote, refundDue } = state;
  if (state.status === 'settled' || !nextInstalment) {
    return refundDue < 0
      ? `This loan is paid in full. Please return the ${formatMoney(-refundDue)} that we refunded from a payment that was later reversed.`
      : 'This loan is paid in full. Nothing more is due.';
  }
  if (state.status === 'closed') {
    const earlyFeeClause =
      quote.earlyFee > 0
        ? `, with the closing day's early repayment fee of ${formatMoney(quote.earlyFee)}`
        : '';
    return `This loan is closed, so no more interest or late fees are added. Settling it takes ${formatMoney(quote.total)}${earlyFeeClause}.`;
  }
  const dueDate = formatDate(nextInstalment.dueDate);
  return state.status === 'overdue'
    ? `${formatMoney(state.overdueTotal)} is overdue. The oldest unpaid instalment was due on ${dueDate}.`
    : `Your next payment is ${formatMoney(nextInstalment.unpaidAmount)}, due on ${dueDate}.`;
}
