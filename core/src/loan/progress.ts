import type { Instalment } from './instalments';
import type { Breakdown } from './ledger';
import type { LoanState } from './loanState';

/** Rounds down, so that 100 means that no principal is left. */
export function getRepaidPercent({ paid, quote }: LoanState): number {
  return Math.floor(
    (100 * paid.principal) / (paid.principal + quote.outstandingPrincipal)
  );
}

/** Returns how the money paid on `instalment` divides. */
export function splitPaidAmount(
  state: LoanState,
  instalment: Instalment
): Omit<Breakdown, 'refundDue'> {
  const fees =
    state.fees.find(({ seq }) => seq === instalment.seq)?.paidAmount ?? 0;
  const interest = Math.min(
    instalment.paidAmount - fees,
    instalment.interestPart
  );
  return { fees, interest, principal: instalment.paidAmount - fees - interest };
}
