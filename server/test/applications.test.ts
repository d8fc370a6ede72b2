import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { PROFILE, signInBorrower } from './support/accounts';
import {
  makeOffer,
  saveDraft,
  saveDraftWithPhotos,
  submitApplication,
} from './support/applications';
import { setUpBackend } from './support/backend';
import { countOutcomes, getFieldErrors, getOutcome } from './support/http';

const backend = setUpBackend();
let borrower;

beforeEach(async () => {
  borrower = await signInBorrower(backend);
});

describe('a draft', () => {
  test('is updated when saved again under its id', async () => {
    const id = randomUUID();
    await saveDraft(borrower, { id });
    expect(await saveDraft(borrower, { id, tenure: 6 })).toMatchObject({
      id,
      tenure: 6,
      status: 'draft',
    });
  });

  test('cannot be overwritten by another borrower', async () => {
    const draft = await saveDraft(borrower);
    const otherBorrower = await signInBorrower(backend);
    expect(
      await getOutcome(saveDraft(otherBorrower, { id: draft.id, tenure: 6 }))
    ).toBe('not_found');
    expect(
      await borrower.call(borrowerRoutes.getApplication, { params: draft })
    ).toEqual(draft);
  });

  test('must have a tenure that its loan type allows', async () => {
    expect(
      await getFieldErrors(
        saveDraft(borrower, { loanType: 'business', tenure: 130 })
      )
    ).toEqual({
      tenure: 'Must be 3 to 120 months for a business loan',
    });
  });

  test('is not listed', async () => {
    await saveDraft(borrower);
    expect(
      (await borrower.call(borrowerRoutes.listApplications)).items
    ).toEqual([]);
  });

  test('is hidden from the back office, with its photos', async () => {
    const draft = await saveDraftWithPhotos(borrower);
    const calls = [
      backend.backOffice.call(backOfficeRoutes.getApplication, {
        params: draft,
      }),
      backend.backOffice.call(backOfficeRoutes.getDocument, {
        params: draft.documents[0],
      }),
      makeOffer(backend, draft),
    ];
    expect(await countOutcomes(calls)).toEqual({ not_found: 3 });
  });

  test.each([
    ['2027-01-21', 2],
    ['2027-01-23', 0],
  ])(
    'saved on 2027-01-15 has, after the purge of %s, %i photos',
    async (date, expectedCount) => {
      const { id } = await saveDraftWithPhotos(borrower);
      backend.setClock(date);
      await backend.runJob('purgeExpiredData');
      expect(
        await backend.query('select from documents where application_id = $1', [
          id,
        ])
      ).toHaveLength(expectedCount);
    }
  );
});

describe('submitting', () => {
  test('starts the timeline', async () => {
    const at = backend.getTimestamp();
    expect(await submitApplication(borrower)).toMatchObject({
      status: 'submitted',
      submittedAt: at,
      history: [{ status: 'submitted', at }],
    });
  });

  test('needs a complete profile', async () => {
    const params = await saveDraftWithPhotos(borrower);
    expect(
      await getOutcome(
        borrower.call(borrowerRoutes.submitApplication, { params })
      )
    ).toBe('profile_incomplete');
  });

  test('a foreigner loan needs a work pass', async () => {
    expect(
      await getFieldErrors(
        submitApplication(borrower, { loanType: 'foreigner' })
      )
    ).toEqual({ documents: 'Missing work_pass' });
  });

  test('repeating every step changes nothing', async () => {
    const application = await submitApplication(borrower);
    expect(
      await submitApplication(borrower, { id: application.id, tenure: 6 })
    ).toEqual(application);
  });

  test('fixes the profile that the back office sees', async () => {
    const params = await submitApplication(borrower);
    await borrower.call(borrowerRoutes.saveProfile, {
      body: { ...PROFILE, monthlyIncome: 9_000_00 },
    });
    const { profile } = await backend.backOffice.call(
      backOfficeRoutes.getApplication,
      { params }
    );
    expect(profile).toMatchObject(PROFILE);
  });
});
