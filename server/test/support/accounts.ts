import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export const PROFILE = {
  fullName: 'Test Borrower',
  idType: 'NRIC',
  idNumber: 'S0000000J',
  dob: '1990-05-17',
  phone: '+6591234567',
  address: '2 Example Road, Singapore 000002',
  employment: 'employed',
  monthlyIncome: 4_321_09,
};

export function createEmail() {
  return `borrower-${randomUUID()}@example.com`;
}

/** Resolves to the `RouteClient` of a borrower, by default a new one. */
export async function signInBorrower(server, email = createEmail()) {
  return (await server.signIn(email)).client;
}

/** Returns a six-digit code that differs from `code`. */
export function getWrongCode(code, offset = 0) {
  return String((Number(code) + 1 + offset) % 1_000_000).padStart(6, '0');
}

export function listMail({ inbox }, email, subjectPattern) {
  return inbox
    .listMessages()
    .filter(({ to, subject }) => to === email && subjectPattern.test(subject));
}

/** Resolves to the text of the newest matching mail. */
export async function waitForMail(backend, email, subjectPattern) {
  await expect
    .poll(() => listMail(backend, email, subjectPattern))
    .not.toEqual([]);
  return listMail(backend, email, subjectPattern)[0].text;
}
