import { EMPTY_HISTORY, computeLoanState } from '../src';

/** Personal, S$10,000 at 12% for 24 months; the level payment is S$470.73. */
export const STANDARD_TERMS = {
  loanType: 'personal',
  principal: 10_000_00,
  annualRate: 12_00,
  tenure: 24,
  tenureUnit: 'month',
  startDate: '2027-01-15',
  lateFee: 60_00,
  earlyFeePct: 2_00,
  earlyFeeFreeDays: 90,
};

let paymentCount = 0;

export function createPayment(option, amount, date, overrides = {}) {
  paymentCount += 1;
  return {
    id: `payment-${paymentCount}`,
    option,
    amount,
    paidAt: `${date}T12:00:00+08:00`,
    request: null,
    ...overrides,
  };
}

export const THREE_ON_TIME = ['2027-02-15', '2027-03-15', '2027-04-15'].map(
  (date) => createPayment('next_instalment', 470_73, date)
);

export function computeState(date, history = {}, terms = {}) {
  return computeLoanState(
    { ...STANDARD_TERMS, ...terms },
    { ...EMPTY_HISTORY, ...history },
    date
  );
}

/** Returns principal, interest, fees, early fee and total. */
export function listQuoteLines({ quote }) {
  return [
    quote.outstandingPrincipal,
    quote.accruedInterest,
    quote.unpaidFees,
    quote.earlyFee,
    quote.total,
  ];
}

export function listStatuses(state, count) {
  return state.instalments.slice(0, count).map(({ status }) => status);
}
