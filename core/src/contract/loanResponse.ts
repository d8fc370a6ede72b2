import type { LoanState } from '../loan/loanState';
import type { Loan, LoanRecord } from './loans';

/** Joins what is stored about a loan with the figures computed for one day. */
export function buildLoanResponse(record: LoanRecord, state: LoanState): Loan {
  const { quote } = state;
  // On Node 20, adding properties after a spread allocates hidden classes on every call.
  return Object.assign({}, record, {
    status: state.status,
    outstandingPrincipal: quote.outstandingPrincipal,
    instalments: state.instalments.map((instalment) => ({
      loanId: record.id,
      seq: instalment.seq,
      dueDate: instalment.dueDate,
      principalPart: instalment.principalPart,
      interestPart: instalment.interestPart,
      feesDue: instalment.feesDue,
      paidAmount: instalment.paidAmount,
      status: instalment.status,
    })),
    settlementQuote: {
      asOf: state.asOf,
      outstandingPrincipal: quote.outstandingPrincipal,
      accruedInterest: quote.accruedInterest,
      unpaidFees: quote.unpaidFees,
      earlyFee: quote.earlyFee,
      total: quote.total,
    },
    nextInstalmentAmount: state.nextInstalmentAmount,
    overdueTotal: state.overdueTotal,
    refundDue: state.refundDue,
  });
}
