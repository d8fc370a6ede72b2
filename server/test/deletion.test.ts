import { backOfficeRoutes, borrowerRoutes, publicRoutes } from '@lunas/core';
import { describe, expect, test } from 'vitest';
import { PROFILE, createEmail, signInBorrower } from './support/accounts';
import {
  createAcceptedApplication,
  disburseLoan,
  saveDraftWithPhotos,
  submitApplication,
} from './support/applications';
import { setUpBackend } from './support/backend';
import { countOutcomes, getOutcome } from './support/http';
import { openLoan } from './support/loans';

const backend = setUpBackend();

async function deleteAccount(borrower) {
  const params = await borrower.call(borrowerRoutes.requestDeletion);
  return backend.backOffice.call(backOfficeRoutes.completeDeletion, { params });
}

/** Resolves to the kinds of data still stored about `uid`. */
async function listStoredData(uid) {
  const rows = await backend.query(
    `select 'account' as kind from users where id = $1 and (email is not null or encrypted_profile is not null)
     union select 'application' from applications where user_id = $1
     union select 'appointment' from appointments where user_id = $1
     union select 'loan' from loans where user_id = $1
     order by kind`,
    [uid]
  );
  return rows.map(({ kind }) => kind);
}

async function listDataAfterPurge(uid, date) {
  backend.setClock(date);
  await backend.runJob('purgeExpiredData');
  return listStoredData(uid);
}

describe('a pending request', () => {
  test('is returned when requested again', async () => {
    const borrower = await signInBorrower(backend);
    const request = await borrower.call(borrowerRoutes.requestDeletion);
    await borrower.call(borrowerRoutes.requestDeletion);
    expect(await borrower.call(borrowerRoutes.getDeletionStatus)).toEqual({
      request,
    });
  });

  test('can be withdrawn', async () => {
    const borrower = await signInBorrower(backend);
    await borrower.call(borrowerRoutes.requestDeletion);
    await borrower.call(borrowerRoutes.withdrawDeletion);
    expect(await borrower.call(borrowerRoutes.getDeletionStatus)).toEqual({
      request: null,
    });
  });

  test('is listed for the back office', async () => {
    const email = createEmail();
    const borrower = await signInBorrower(backend, email);
    const request = await borrower.call(borrowerRoutes.requestDeletion);
    const { items } = await backend.backOffice.call(
      backOfficeRoutes.listDeletionRequests
    );
    expect(items).toContainEqual({ ...request, email });
  });

  test('does not stop payments', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    await loan.borrower.call(borrowerRoutes.requestDeletion);
    expect(await getOutcome(loan.startPayment())).toBe('ok');
  });
});

describe('completion', () => {
  test.each([
    [10_045_15, 'balance_outstanding'],
    [10_045_16, 'ok'],
    [10_045_17, 'balance_outstanding'],
  ])('after paying %i of 1004516 cents is %s', async (amount, expected) => {
    const loan = await openLoan(backend, '2027-01-29');
    await loan.recordCash(amount);
    expect(await getOutcome(deleteAccount(loan.borrower))).toBe(expected);
  });

  test('ends access', async () => {
    const { client, tokens } = await backend.signIn(createEmail());
    await deleteAccount(client);
    const calls = [
      client.call(borrowerRoutes.getProfile),
      client.call(publicRoutes.refreshTokens, { body: tokens }),
    ];
    expect(await countOutcomes(calls)).toEqual({ unauthorized: 2 });
  });

  test('can be repeated', async () => {
    const completed = await deleteAccount(await signInBorrower(backend));
    backend.setClock('2027-02-01');
    expect(
      await backend.backOffice.call(backOfficeRoutes.completeDeletion, {
        params: completed,
      })
    ).toEqual(completed);
  });

  test('erases everything of a person who never applied', async () => {
    const borrower = await signInBorrower(backend);
    await borrower.call(borrowerRoutes.saveProfile, { body: PROFILE });
    await saveDraftWithPhotos(borrower);
    await borrower.call(borrowerRoutes.bookAppointment, {
      body: { purpose: 'consultation', startAt: '2027-01-18T10:00:00+08:00' },
    });
    const { uid } = await deleteAccount(borrower);
    expect(await listStoredData(uid)).toEqual([]);
  });

  test('keeps an accepted offer from being disbursed', async () => {
    const borrower = await signInBorrower(backend);
    const application = await createAcceptedApplication(backend, borrower);
    await deleteAccount(borrower);
    expect(await getOutcome(disburseLoan(backend, application))).toBe(
      'invalid_state'
    );
  });

  test('gives the same address a new, empty account', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    await loan.recordCash(10_045_16);
    await deleteAccount(loan.borrower);
    const borrower = await signInBorrower(backend, loan.email);
    expect((await borrower.call(borrowerRoutes.listLoans)).items).toEqual([]);
  });
});

describe('retention', () => {
  test('a loan and its application are kept for five years from settlement', async () => {
    const email = createEmail();
    const application = await createAcceptedApplication(
      backend,
      await signInBorrower(backend, email),
      { annualRate: 0 }
    );
    const loan = await disburseLoan(backend, application);
    backend.setClock('2027-02-10');
    await backend.backOffice.call(backOfficeRoutes.recordPayment, {
      params: loan,
      body: {
        amount: loan.principal,
        method: 'cash',
        paidAt: backend.getTimestamp(),
      },
    });
    const { uid } = await deleteAccount(await signInBorrower(backend, email));

    expect(await listDataAfterPurge(uid, '2032-02-10')).toEqual([
      'account',
      'application',
      'loan',
    ]);
    expect(await listDataAfterPurge(uid, '2032-02-11')).toEqual([]);
  });

  test('an application that led to no loan is kept for five years', async () => {
    const borrower = await signInBorrower(backend);
    await submitApplication(borrower);
    const { uid } = await deleteAccount(borrower);

    expect(await listDataAfterPurge(uid, '2032-01-15')).toEqual([
      'application',
    ]);
    expect(await listDataAfterPurge(uid, '2032-01-16')).toEqual([]);
  });

  test('nothing is erased from an account that was not deleted', async () => {
    const loan = await openLoan(backend, '2027-01-29');
    const { uid } = await loan.recordCash(10_045_16);
    expect(await listDataAfterPurge(uid, '2040-01-01')).toEqual([
      'account',
      'loan',
    ]);
  });
});
