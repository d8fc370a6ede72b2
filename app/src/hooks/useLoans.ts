import {
  computeLoanState,
  enforceRateCap,
  type Loan,
  type LoanRecord,
  type LoanState,
} from '@lunas/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys, useServices } from '../runtime';

export interface LoanWithState extends LoanRecord {
  state: LoanState;
}

// Every mounted screen selects the same loans, so each is computed only once.
const computedLoans = new WeakMap<Loan, LoanWithState>();

/**
 * Screens show core's figures for the server's day, not the server's own, so
 * the rate cap holds whatever the server sends.
 */
function attachState(loan: Loan): LoanWithState {
  const computed = computedLoans.get(loan) ?? {
    ...enforceRateCap(loan),
    state: computeLoanState(loan, loan.history, loan.settlementQuote.asOf),
  };
  computedLoans.set(loan, computed);
  return computed;
}

function selectLoans(loans: Loan[]): LoanWithState[] {
  return loans.map(attachState);
}

/** All of the borrower's loans with their schedules, newest first. */
export function useLoans(): UseQueryResult<LoanWithState[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.loans,
    queryFn: () => api.listLoans(),
    select: selectLoans,
  });
}

export function useLoan(loanId: string | undefined): LoanWithState | undefined {
  return useLoans().data?.find(({ id }) => id === loanId);
}
