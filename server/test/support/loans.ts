import { backOfficeRoutes, borrowerRoutes, toSingaporeDate } from '@lunas/core';
import { createEmail, signInBorrower } from './accounts';

/** The reference loan. Its instalment is S$470.73, first due on 15 Feb 2027. */
export const LOAN_TERMS = {
  loanType: 'personal',
  principal: 10_000_00,
  annualRate: 12_00,
  tenure: 24,
  tenureUnit: 'month',
  startDate: '2027-01-15',
  lateFee: 60_00,
  earlyFeePct: 2_00,
};
export const INSTALMENT = 470_73;
export const WALLET = {
  method: 'wallet',
  walletToken: 'wallet-token-of-a-test',
};

export function createLoan(server, overrides) {
  const body = { email: createEmail(), ...LOAN_TERMS, ...overrides };
  return server.backOffice.call(backOfficeRoutes.createLoan, { body });
}

/** For a server process, which runs on the system clock. */
export function createLoanStartingToday(server, email) {
  return createLoan(server, { email, startDate: toSingaporeDate(new Date()) });
}

export function startPayment(borrower, loan, overrides, idempotencyKey) {
  const body = {
    loanId: loan.id,
    option: 'next_instalment',
    amount: INSTALMENT,
    method: 'bank_transfer',
    ...overrides,
  };
  return borrower.call(borrowerRoutes.createPayment, { body, idempotencyKey });
}

export async function getTransactionStatus(borrower, { id }) {
  const transaction = await borrower.call(borrowerRoutes.getTransaction, {
    params: { id },
  });
  return transaction.status;
}

/** Creates a loan, moves the clock to `date` and signs its borrower in. */
export async function openLoan(backend, date, overrides) {
  const email = createEmail();
  const { id } = await createLoan(backend, { email, ...overrides });
  backend.setClock(date);
  const { backOffice } = backend;
  const params = { id };
  const loan = {
    id,
    email,
    borrower: await signInBorrower(backend, email),
    /** Signs in again, since moving the clock expires the access token. */
    async advanceClock(laterDate, time) {
      backend.setClock(laterDate, time);
      loan.borrower = await signInBorrower(backend, email);
    },
    fetchLoan: () => loan.borrower.call(borrowerRoutes.getLoan, { params }),
    async listTransactions(query) {
      const page = await loan.borrower.call(borrowerRoutes.listTransactions, {
        query,
      });
      return page.items;
    },
    startPayment: (body, idempotencyKey) =>
      startPayment(loan.borrower, loan, body, idempotencyKey),
    confirmPayment: (payment, body) =>
      backOffice.call(backOfficeRoutes.confirmPayment, {
        params: payment,
        body: { paidAt: backend.getTimestamp(), ...body },
      }),
    recordCash: (amount, paidAt = backend.getTimestamp()) =>
      backOffice.call(backOfficeRoutes.recordPayment, {
        params,
        body: { amount, paidAt, method: 'cash' },
      }),
    recordRefund: (amount) =>
      backOffice.call(backOfficeRoutes.recordRefund, {
        params,
        body: { amount, method: 'cash' },
      }),
  };
  return loan;
}

/** Calls one of the back-office routes whose body is `{reason}`. */
export function callWithReason(server, routeName, params, reason = 'A reason') {
  return server.backOffice.call(backOfficeRoutes[routeName], {
    params,
    body: { reason },
  });
}
