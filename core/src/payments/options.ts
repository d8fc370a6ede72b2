import type { PaymentOption } from '../loan/history';
import type { LoanState } from '../loan/loanState';
import type { Cents } from '../units/money';

export const MIN_CUSTOM_PAYMENT: Cents = 1_00;

export type FixedPaymentOption = Exclude<PaymentOption, 'custom'>;
export type CustomAmountError = 'payment_below_minimum' | 'payment_above_quote';

/** Returns 0 when `option` has nothing to pay. */
export function getOptionAmount(
  state: LoanState,
  option: FixedPaymentOption
): Cents {
  switch (option) {
    case 'next_instalment':
      return state.nextInstalmentAmount;
    case 'overdue_total':
      return state.overdueTotal;
    case 'full_settlement':
      return state.quote.total;
  }
}

export function validateCustomAmount(
  state: LoanState,
  amount: Cents
): CustomAmountError | undefined {
  if (amount < MIN_CUSTOM_PAYMENT) {
    return 'payment_below_minimum';
  }
  return amount > state.quote.total ? 'payment_above_quote' : undefined;
}
