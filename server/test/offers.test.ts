import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmail, signInBorrower, waitForMail } from './support/accounts';
import {
  disburseLoan,
  makeOffer,
  submitApplication,
} from './support/applications';
import { setUpBackend } from './support/backend';
import {
  countOutcomes,
  getFieldErrors,
  getOutcome,
  repeatCall,
} from './support/http';

const backend = setUpBackend();
let email;
let borrower;
let application;

beforeEach(async () => {
  email = createEmail();
  borrower = await signInBorrower(backend, email);
  application = await submitApplication(borrower);
});

function callAsBorrower(routeName, body) {
  return borrower.call(borrowerRoutes[routeName], {
    params: application,
    body,
  });
}

function callAsBackOffice(routeName, body) {
  return backend.backOffice.call(backOfficeRoutes[routeName], {
    params: application,
    body,
  });
}

describe('before an offer', () => {
  test('a review adds its note to the timeline', async () => {
    const { history } = await callAsBackOffice('reviewApplication', {
      note: 'Checking',
    });
    expect(history).toMatchObject([
      { status: 'submitted' },
      { status: 'under_review', note: 'Checking' },
    ]);
  });

  test('the back office lists applications by status', async () => {
    await callAsBorrower('withdrawApplication');
    const { items } = await backend.backOffice.call(
      backOfficeRoutes.listApplications,
      { query: { status: 'withdrawn' } }
    );
    expect(new Set(items.map(({ status }) => status))).toEqual(
      new Set(['withdrawn'])
    );
  });

  test('withdrawing twice changes nothing', async () => {
    const withdrawn = await callAsBorrower('withdrawApplication');
    expect(await callAsBorrower('withdrawApplication')).toEqual(withdrawn);
  });

  test('a withdrawal and an offer at once have one winner', async () => {
    const calls = [
      callAsBorrower('withdrawApplication'),
      makeOffer(backend, application),
    ];
    expect(await countOutcomes(calls)).toEqual({ ok: 1, invalid_state: 1 });
  });

  test('there is nothing to accept', async () => {
    expect(await getOutcome(callAsBorrower('acceptOffer'))).toBe(
      'invalid_state'
    );
  });

  test('a rejection is mailed', async () => {
    await callAsBackOffice('rejectApplication');
    expect(await waitForMail(backend, email, /application/)).toContain(
      'cannot offer you this loan'
    );
  });
});

describe('an offer', () => {
  test('above the cap keeps both rates', async () => {
    const { offer } = await makeOffer(backend, application, {
      annualRate: 48_00,
    });
    expect(offer).toMatchObject({ agreedRate: 48_00, annualRate: 36_00 });
  });

  test('above the cap is mailed with figures at 36% and the note', async () => {
    await makeOffer(backend, application, { annualRate: 48_00 });
    expect(await waitForMail(backend, email, /offer/)).toMatch(
      /S\$502\.31.*48% a year is above the 36% cap/s
    );
  });

  test('has no early fee by default', async () => {
    const { offer } = await makeOffer(backend, application);
    expect(offer).toMatchObject({ earlyFeePct: 0, earlyFeeFreeDays: 90 });
  });

  test('past a legal ceiling is refused with the rule', async () => {
    const fields = await getFieldErrors(
      makeOffer(backend, application, { lateFee: 61_00 })
    );
    expect(fields.lateFee).toContain('rule 12(1)');
  });

  test('that was replaced cannot be accepted', async () => {
    const { offer } = await makeOffer(backend, application);
    await makeOffer(backend, application, { annualRate: 24_00 });
    expect(
      await getOutcome(callAsBorrower('acceptOffer', { offerId: offer.id }))
    ).toBe('offer_changed');
  });

  test.each([
    ['acceptOffer', 'accepted'],
    ['declineOffer', 'declined_by_user'],
  ])(
    'answered twice with %s becomes %s once',
    async (routeName, expectedStatus) => {
      const { offer } = await makeOffer(backend, application);
      await callAsBorrower(routeName, { offerId: offer.id });
      const { history } = await callAsBorrower(routeName, {
        offerId: offer.id,
      });
      expect(history.map(({ status }) => status)).toEqual([
        'submitted',
        'offered',
        expectedStatus,
      ]);
    }
  );

  test('cannot be disbursed before it is accepted', async () => {
    await makeOffer(backend, application);
    expect(await getOutcome(disburseLoan(backend, application))).toBe(
      'invalid_state'
    );
  });
});

describe('disbursing an accepted offer', () => {
  beforeEach(async () => {
    await makeOffer(backend, application, { amount: 1_000_00 });
    await makeOffer(backend, application, { annualRate: 48_00 });
    await callAsBorrower('acceptOffer');
  });

  test("creates a loan on the latest offer's terms, starting today", async () => {
    expect(await disburseLoan(backend, application)).toMatchObject({
      principal: 5_000_00,
      agreedRate: 48_00,
      annualRate: 36_00,
      startDate: '2027-01-15',
    });
  });

  test('links the application and the loan', async () => {
    const loan = await disburseLoan(backend, application);
    expect(await callAsBorrower('getApplication')).toMatchObject({
      id: loan.applicationId,
      loanId: loan.id,
      status: 'disbursed',
    });
  });

  test('mails the first due date', async () => {
    await disburseLoan(backend, application);
    expect(await waitForMail(backend, email, /paid out/)).toContain(
      'S$502.31, due on 15 Feb 2027'
    );
  });

  test('several times at once creates one loan', async () => {
    expect(
      await countOutcomes(
        repeatCall(5, () => disburseLoan(backend, application))
      )
    ).toEqual({ ok: 1, invalid_state: 4 });
  });

  test('again under the same key returns the loan', async () => {
    const loan = await disburseLoan(backend, application, 'key');
    expect(await disburseLoan(backend, application, 'key')).toEqual(loan);
  });
});

test('repeating an offer changes nothing', async () => {
  const first = await makeOffer(backend, application);
  expect(await makeOffer(backend, application)).toEqual(first);
});
