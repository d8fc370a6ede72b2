import {
  addCalendarDays,
  backOfficeRoutes,
  borrowerRoutes,
  listRequiredDocuments,
  toSingaporeDate,
  type IsoDate,
} from '@lunas/core';
import sharp from 'sharp';
import type { Backend, RouteClient } from '../backend';
import { buildSampleLoans, type SampleLoan } from './sampleLoans';
import { SAMPLE_PROFILE } from './sampleProfile';
import { ARREARS_EMAIL, ESTABLISHED_EMAIL } from './testLogins';

const REQUESTED_TERMS = {
  amount: 5_000_00,
  tenure: 12,
  tenureUnit: 'month',
} as const;

async function createLoan(
  { backOffice }: Backend,
  email: string,
  { payments, ...terms }: SampleLoan
): Promise<void> {
  await backOffice.call(backOfficeRoutes.createLoan, {
    body: {
      ...terms,
      email,
      payments: payments.map((payment) => ({
        ...payment,
        method: 'bank_transfer' as const,
      })),
    },
  });
}

/** Submits an application for S$5,000 over 12 months, and returns its id. */
export async function submitSampleApplication(
  borrower: RouteClient
): Promise<string> {
  const { id } = await borrower.call(borrowerRoutes.saveApplicationDraft, {
    body: { ...REQUESTED_TERMS, loanType: 'personal', purpose: 'Home repairs' },
  });
  const file = await sharp({
    create: { width: 1200, height: 760, channels: 3, background: '#f3d9dd' },
  })
    .jpeg()
    .toBuffer();
  for (const kind of listRequiredDocuments('personal')) {
    await borrower.call(borrowerRoutes.uploadDocument, {
      params: { id },
      body: { kind },
      file,
    });
  }
  await borrower.call(borrowerRoutes.submitApplication, { params: { id } });
  return id;
}

async function bookVisit(borrower: RouteClient, today: IsoDate): Promise<void> {
  const { nextAvailableDate } = await borrower.call(borrowerRoutes.listSlots, {
    query: { date: addCalendarDays(today, 4) },
  });
  const { items } = await borrower.call(borrowerRoutes.listSlots, {
    query: { date: nextAvailableDate ?? today },
  });
  const slot = items.findLast(({ available }) => available);
  if (slot) {
    await borrower.call(borrowerRoutes.bookAppointment, {
      body: { purpose: 'repayment_query', startAt: slot.startAt },
    });
  }
}

async function registerBorrower(
  backend: Backend,
  email: string
): Promise<RouteClient> {
  const { client } = await backend.signIn(email);
  await client.call(borrowerRoutes.saveProfile, { body: SAMPLE_PROFILE });
  return client;
}

export async function seedEstablishedBorrower(
  backend: Backend,
  email: string,
  today: IsoDate
): Promise<void> {
  const borrower = await registerBorrower(backend, email);
  const { settled, healthy, capped, overdue, recent } = buildSampleLoans(today);
  for (const loan of [settled, healthy, capped, overdue, recent]) {
    await createLoan(backend, email, loan);
  }
  await backend.backOffice.call(backOfficeRoutes.makeOffer, {
    params: { id: await submitSampleApplication(borrower) },
    body: { ...REQUESTED_TERMS, annualRate: 48_00, lateFee: 60_00 },
  });
  await bookVisit(borrower, today);
}

export async function seedArrearsBorrower(
  backend: Backend,
  email: string,
  today: IsoDate
): Promise<void> {
  await registerBorrower(backend, email);
  await createLoan(backend, email, buildSampleLoans(today).large);
}

/** Fills a database that has no loans, through the real API, relative to today. */
export async function seedSampleData(backend: Backend): Promise<void> {
  const { items } = await backend.backOffice.call(backOfficeRoutes.listLoans, {
    query: { limit: 1 },
  });
  if (items.length === 0) {
    const today = toSingaporeDate(new Date());
    await seedArrearsBorrower(backend, ARREARS_EMAIL, today);
    await seedEstablishedBorrower(backend, ESTABLISHED_EMAIL, today);
  }
}
