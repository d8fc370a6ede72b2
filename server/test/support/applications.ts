import { backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import sharp from 'sharp';
import { PROFILE } from './accounts';

export const REQUESTED_TERMS = {
  loanType: 'personal',
  amount: 5_000_00,
  tenure: 12,
  tenureUnit: 'month',
  purpose: 'Home repairs',
};

const OFFER_TERMS = {
  amount: 5_000_00,
  annualRate: 18_00,
  tenure: 12,
  tenureUnit: 'month',
  lateFee: 60_00,
};

/** Returns a sharp pipeline for an image of one colour. */
export function createImage({ width = 60, height = 40, red = 0 } = {}) {
  return sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: red, g: 90, b: 160 },
    },
  });
}

export function saveDraft(borrower, overrides) {
  return borrower.call(borrowerRoutes.saveApplicationDraft, {
    body: { ...REQUESTED_TERMS, ...overrides },
  });
}

export async function uploadPhoto(
  borrower,
  application,
  { file, ...body } = {}
) {
  return borrower.call(borrowerRoutes.uploadDocument, {
    params: application,
    body: { kind: 'id_front', ...body },
    file: file ?? (await createImage().jpeg().toBuffer()),
  });
}

/** Saves a draft that has both sides of an ID; `file` is the front. */
export async function saveDraftWithPhotos(borrower, { file, ...terms } = {}) {
  const draft = await saveDraft(borrower, terms);
  await uploadPhoto(borrower, draft, { kind: 'id_front', file });
  await uploadPhoto(borrower, draft, { kind: 'id_back' });
  return borrower.call(borrowerRoutes.getApplication, { params: draft });
}

export async function submitApplication(borrower, options) {
  await borrower.call(borrowerRoutes.saveProfile, { body: PROFILE });
  const params = await saveDraftWithPhotos(borrower, options);
  return borrower.call(borrowerRoutes.submitApplication, { params });
}

export function makeOffer(server, application, overrides) {
  return server.backOffice.call(backOfficeRoutes.makeOffer, {
    params: application,
    body: { ...OFFER_TERMS, ...overrides },
  });
}

export async function createAcceptedApplication(server, borrower, offer) {
  const params = await submitApplication(borrower);
  await makeOffer(server, params, offer);
  return borrower.call(borrowerRoutes.acceptOffer, { params });
}

export function disburseLoan(server, application, idempotencyKey) {
  return server.backOffice.call(backOfficeRoutes.disburseLoan, {
    params: application,
    body: { method: 'bank_transfer' },
    idempotencyKey,
  });
}
