import { MAX_PHOTO_BYTES, backOfficeRoutes, borrowerRoutes } from '@lunas/core';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { signInBorrower } from './support/accounts';
import {
  createImage,
  saveDraft,
  submitApplication,
  uploadPhoto,
} from './support/applications';
import { setUpBackend } from './support/backend';
import {
  countOutcomes,
  getFieldErrors,
  getOutcome,
  repeatCall,
} from './support/http';

const backend = setUpBackend();
let borrower;
let draft;

beforeEach(async () => {
  borrower = await signInBorrower(backend);
  draft = await saveDraft(borrower);
});

async function listDocuments() {
  const application = await borrower.call(borrowerRoutes.getApplication, {
    params: draft,
  });
  return application.documents;
}

function deleteDocument({ id }, document) {
  return borrower.call(borrowerRoutes.deleteDocument, {
    params: { id, documentId: document.id },
  });
}

describe('a stored photo', () => {
  async function getStoredMetadata(image) {
    const { documents } = await submitApplication(borrower, {
      file: await image.toBuffer(),
    });
    const stored = await backend.backOffice.call(backOfficeRoutes.getDocument, {
      params: documents[0],
    });
    return sharp(stored).metadata();
  }

  test('is upright', async () => {
    const image = createImage({ width: 60, height: 40 })
      .withMetadata({ orientation: 6 })
      .jpeg();
    expect(await getStoredMetadata(image)).toMatchObject({
      width: 40,
      height: 60,
    });
  });

  test('has no EXIF data', async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitude: '1/1 17/1 0/1' } })
      .jpeg();
    expect((await getStoredMetadata(image)).exif).toBeUndefined();
  });

  test('is a JPEG even if a PNG was sent', async () => {
    expect((await getStoredMetadata(createImage().png())).format).toBe('jpeg');
  });

  test('of 12 megapixels is scaled to 2,400 pixels wide', async () => {
    const image = createImage({ width: 4000, height: 3000 }).jpeg();
    expect((await getStoredMetadata(image)).width).toBe(2400);
  });

  test('stays within 1.5 MB even if re-encoding would enlarge it', async () => {
    const raw = { width: 2400, height: 1800, channels: 3 };
    const noise = randomBytes(raw.width * raw.height * raw.channels);
    const image = sharp(noise, { raw }).jpeg({ quality: 40 });
    expect((await getStoredMetadata(image)).size).toBeLessThanOrEqual(
      MAX_PHOTO_BYTES
    );
  });
});

describe('an upload is refused', () => {
  test.each([
    ['text', async () => Buffer.from('not an image')],
    ['empty', async () => Buffer.alloc(0)],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        ),
    ],
    [
      'truncated',
      async () =>
        (
          await createImage({ width: 800, height: 800 }).jpeg().toBuffer()
        ).subarray(0, 1500),
    ],
    [
      '26 megapixels',
      () => createImage({ width: 5100, height: 5100 }).jpeg().toBuffer(),
    ],
  ])('if it is %s', async (_title, createFile) => {
    const call = uploadPhoto(borrower, draft, { file: await createFile() });
    expect(await getFieldErrors(call)).toHaveProperty('file');
  });

  test('above 1.5 MB', async () => {
    expect(
      await getOutcome(
        uploadPhoto(borrower, draft, { file: Buffer.alloc(1_600_000) })
      )
    ).toBe('too_large');
  });

  test('beyond 12 documents', async () => {
    const files = await Promise.all(
      repeatCall(14, (index) =>
        createImage({ red: index * 15 })
          .png()
          .toBuffer()
      )
    );
    const calls = files.map((file) =>
      uploadPhoto(borrower, draft, { kind: 'other', file })
    );
    expect(await countOutcomes(calls)).toEqual({ ok: 12, limit_reached: 2 });
  });

  test("under the id of another borrower's document", async () => {
    const { documents } = await submitApplication(
      await signInBorrower(backend)
    );
    expect(
      await getOutcome(uploadPhoto(borrower, draft, { id: documents[0].id }))
    ).toBe('invalid_state');
  });
});

describe('a repeated upload makes no duplicate', () => {
  test('with the same kind and bytes', async () => {
    await Promise.all(repeatCall(3, () => uploadPhoto(borrower, draft)));
    expect(await listDocuments()).toHaveLength(1);
  });

  test('with the same id and other bytes, which replace the first', async () => {
    const { id } = await uploadPhoto(borrower, draft);
    const file = await createImage({ width: 900 }).jpeg().toBuffer();
    const replacement = await uploadPhoto(borrower, draft, { id, file });
    expect(await listDocuments()).toEqual([replacement]);
  });

  test('with the same bytes and a new id, which replaces the first', async () => {
    const id = randomUUID();
    await uploadPhoto(borrower, draft);
    await uploadPhoto(borrower, draft, { id });
    expect(await listDocuments()).toMatchObject([{ id }]);
  });
});

test('a photo can be removed from a draft, repeatedly', async () => {
  const document = await uploadPhoto(borrower, draft);
  await deleteDocument(draft, document);
  await deleteDocument(draft, document);
  expect(await listDocuments()).toEqual([]);
});

test('the photos of a submitted application cannot change', async () => {
  const application = await submitApplication(borrower);
  const calls = [
    uploadPhoto(borrower, application, { kind: 'payslip' }),
    deleteDocument(application, application.documents[0]),
  ];
  expect(await countOutcomes(calls)).toEqual({ invalid_state: 2 });
});
