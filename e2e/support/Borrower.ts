import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { SAMPLE_PROFILE, submitSampleApplication } from '@lunas/dev/sampleData';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** S$10,000 at 12% for 24 months: S$470.73 on the 15th of each month. */
const STANDARD_TERMS = {
  loanType: 'personal',
  principal: 10_000_00,
  annualRate: 12_00,
  tenure: 24,
  tenureUnit: 'month',
  startDate: '2027-01-15',
  lateFee: 60_00,
  earlyFeePct: 2_00,
};

export const ON_TIME_PAYMENTS = ['02', '03', '04'].map((month) => ({
  amount: 470_73,
  method: 'bank_transfer',
  option: 'next_instalment',
  paidAt: `2027-${month}-15T10:00:00+08:00`,
}));

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Sets up one borrower's data, and plays the back office for it, through the real API. */
export class Borrower {
  constructor(backend, email = createEmail()) {
    this.backend = backend;
    this.email = email;
  }

  async register() {
    this.client = (await this.backend.signIn(this.email)).client;
    await this.client.call(borrowerRoutes.saveProfile, {
      body: SAMPLE_PROFILE,
    });
    return this;
  }

  callBackOffice(routeName, id, body, params) {
    return this.backend.backOffice.call(backOfficeRoutes[routeName], {
      params: { id, ...params },
      body,
    });
  }

  /** By default the standard loan, with its first three instalments paid on time. */
  createLoan(overrides) {
    return this.backend.backOffice.call(backOfficeRoutes.createLoan, {
      body: {
        ...STANDARD_TERMS,
        email: this.email,
        payments: ON_TIME_PAYMENTS,
        ...overrides,
      },
    });
  }

  async listAppPayments(loan) {
    const { items } = await this.backend.backOffice.call(
      backOfficeRoutes.listTransactions,
      { query: { loanId: loan.id, type: 'payment' } }
    );
    return items.filter(({ requestedAmount }) => requestedAmount !== null);
  }

  async waitForPendingPayment(loan) {
    const findPending = async () =>
      (await this.listAppPayments(loan)).find(
        ({ status }) => status === 'pending'
      );
    await expect.poll(findPending).toBeDefined();
    return findPending();
  }

  async confirmTransfer(loan, body) {
    const { id, createdAt } = await this.waitForPendingPayment(loan);
    return this.callBackOffice('confirmPayment', id, {
      paidAt: createdAt,
      ...body,
    });
  }

  submitApplication() {
    return submitSampleApplication(this.client);
  }

  async findApplication() {
    const { items } = await this.backend.backOffice.call(
      backOfficeRoutes.listApplications,
      { query: { limit: 100 } }
    );
    return items.find(({ profile }) => profile.email === this.email);
  }

  makeOffer(applicationId, overrides) {
    return this.callBackOffice('makeOffer', applicationId, {
      amount: 5_000_00,
      annualRate: 48_00,
      tenure: 12,
      tenureUnit: 'month',
      lateFee: 60_00,
      ...overrides,
    });
  }

  bookAppointment(startAt) {
    return this.client.call(borrowerRoutes.bookAppointment, {
      body: { purpose: 'consultation', startAt },
    });
  }
}
