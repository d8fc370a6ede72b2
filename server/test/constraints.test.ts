import { borrowerRoutes } from '@lunas/core';
import { beforeAll, expect, test } from 'vitest';
import { makeOffer, submitApplication } from './support/applications';
import { setUpBackend } from './support/backend';
import { openLoan } from './support/loans';

const backend = setUpBackend();

beforeAll(async () => {
  const loan = await openLoan(backend, '2027-03-22');
  await loan.startPayment({ option: 'custom' });
  await makeOffer(backend, await submitApplication(loan.borrower));
  for (const hour of [14, 15]) {
    await loan.borrower.call(borrowerRoutes.bookAppointment, {
      body: {
        purpose: 'consultation',
        startAt: `2027-03-22T${hour}:00:00+08:00`,
      },
    });
  }
});

test.each([
  ['loans_rate_cap', 'update loans set agreed_rate = 3601, annual_rate = 3601'],
  [
    'offers_rate_cap',
    'update offers set agreed_rate = 3601, annual_rate = 3601',
  ],
  [
    'transactions_one_pending_per_loan',
    "update transactions set status = 'pending'",
  ],
  [
    'transactions_one_fee_per_instalment',
    'update transactions set instalment_seq = 1',
  ],
  [
    'appointments_one_per_slot',
    "update appointments set start_at = '2027-03-23'",
  ],
])('the database enforces %s', async (constraint, statement) => {
  await expect(backend.query(statement)).rejects.toMatchObject({ constraint });
});
