import {
  EMPTY_HISTORY,
  addCalendarDays,
  addCalendarMonths,
  computeLoanState,
  toSingaporeInstant,
  type IsoDate,
  type LoanTerms,
  type Payment,
} from '@lunas/core';

export interface SampleLoan extends LoanTerms {
  payments: Pick<Payment, 'amount' | 'option' | 'paidAt'>[];
}

type SampleTerms = Pick<
  LoanTerms,
  'loanType' | 'principal' | 'annualRate' | 'tenure' | 'startDate'
> &
  Partial<LoanTerms>;

type SampleName =
  'settled' | 'healthy' | 'capped' | 'overdue' | 'recent' | 'large';

/** Returns a loan whose first `paidCount` instalments were paid on their due dates. */
function buildLoan(sampleTerms: SampleTerms, paidCount: number): SampleLoan {
  const terms: LoanTerms = {
    tenureUnit: 'month',
    lateFee: 60_00,
    earlyFeePct: 0,
    earlyFeeFreeDays: 90,
    ...sampleTerms,
  };
  const payments = computeLoanState(terms, EMPTY_HISTORY, terms.startDate)
    .instalments.slice(0, paidCount)
    .map(({ amount, dueDate }) => ({
      amount,
      option: 'next_instalment' as const,
      paidAt: toSingaporeInstant(dueDate, '10:15').toISOString(),
    }));
  return { ...terms, payments };
}

export function buildSampleLoans(
  today: IsoDate
): Record<SampleName, SampleLoan> {
  const getPastDate = (monthCount: number, dayCount: number): IsoDate =>
    addCalendarMonths(addCalendarDays(today, -dayCount), -monthCount);
  return {
    settled: buildLoan(
      {
        loanType: 'personal',
        principal: 3_000_00,
        annualRate: 18_00,
        tenure: 6,
        startDate: getPastDate(11, 3),
      },
      6
    ),
    healthy: buildLoan(
      {
        loanType: 'personal',
        principal: 10_000_00,
        annualRate: 12_00,
        tenure: 24,
        startDate: getPastDate(3, 14),
        earlyFeePct: 2_00,
      },
      3
    ),
    capped: buildLoan(
      {
        loanType: 'personal',
        principal: 5_000_00,
        annualRate: 48_00,
        tenure: 12,
        startDate: getPastDate(2, 8),
      },
      2
    ),
    overdue: buildLoan(
      {
        loanType: 'payday',
        principal: 1_200_00,
        annualRate: 36_00,
        tenure: 3,
        startDate: getPastDate(1, 5),
      },
      0
    ),
    recent: buildLoan(
      {
        loanType: 'business',
        principal: 20_000_00,
        annualRate: 18_00,
        tenure: 36,
        startDate: getPastDate(0, 30),
        earlyFeePct: 2_00,
      },
      0
    ),
    large: buildLoan(
      {
        loanType: 'business',
        principal: 200_000_00,
        annualRate: 9_50,
        tenure: 120,
        startDate: getPastDate(17, 6),
        earlyFeePct: 1_50,
      },
      14
    ),
  };
}
