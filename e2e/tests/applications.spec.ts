import { MAX_PHOTO_BYTES } from '@lunas/core';
import sharp from 'sharp';
import { Borrower, createEmail } from '../support/Borrower';
import { expect, test } from '../support/fixtures';
import {
  dropNextReply,
  fillLoanAndIncome,
  fillProfile,
  prepareApplication,
  startTransfer,
  startWalletPayment,
} from '../support/flows';

async function chooseFromGallery(app, document, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButtons(`Gallery: ${document}`);
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Noise makes it as hard to compress as a real 12-megapixel photo. */
function createLargePhoto() {
  return sharp({
    create: {
      width: 2000,
      height: 1500,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 45 },
    },
  })
    .resize(4000, 3000)
    .jpeg({ quality: 92 })
    .toBuffer();
}

test('from an unknown address to a loan that is disbursed, paid and settled', async ({
  app,
  backend,
  page,
}) => {
  const borrower = new Borrower(backend);
  await app.signIn(borrower.email);
  await fillProfile(app);
  await app.pressButtons('Save', 'Apply');
  await fillLoanAndIncome(app);

  const photo = await createLargePhoto();
  await chooseFromGallery(app, 'ID front', photo);
  await expect(app.getButton('Retake: ID front')).toBeVisible();
  const storedBytes = await page.evaluate(
    async () =>
      (await (await (await caches.open('draftPhotos')).matchAll())[0].blob())
        .size
  );
  expect(photo.length).toBeGreaterThan(3 * MAX_PHOTO_BYTES);
  expect(storedBytes).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  await app.pressButtons('Camera: ID back');
  await expect(app.getButton('Retake: ID back')).toBeVisible();
  await app.pressButtons('Continue', 'Submit');
  await app.expectText('Timeline');

  const { id } = await borrower.findApplication();
  await borrower.makeOffer(id, { annualRate: 48_00 });
  await app.returnToForeground();
  await app.expectText(
    'The offered 48% is above the cap',
    'S$502.31 a month for 12 months',
    'S$6,027.70'
  );
  await app.pressButtons('Accept', 'Accept the offer');
  await app.expectText('Book a signing visit');

  const loan = await borrower.callBackOffice('disburseLoan', id, {
    method: 'bank_transfer',
  });
  await app.returnToForeground();
  await app.pressButtons('View loan', 'Pay S$502.31');
  await startTransfer(app);
  await borrower.confirmTransfer(loan);
  await app.pressButtons('Done');
  await app.selectTab('Settle');
  await app.pressButtons('Settle for S$4,497.69');
  await startWalletPayment(app);
  await app.pressButtons('Done');
  await app.expectText('Paid in full on 29 Apr 2027.');
});

test("the calculator's values survive sign-in and profile setup", async ({
  app,
}) => {
  await app.pressButtons('Try the calculator');
  await app.selectTab('Business');
  await app.fillFields({ Amount: '25,000', Tenure: '48' });
  await app.pressButtons('Apply with these values');
  await app.signIn(createEmail());
  await fillProfile(app);
  await app.pressButtons('Save');
  await expect(app.getField('Amount')).toHaveValue('25,000');
  await expect(app.getField('Tenure')).toHaveValue('48');
});

test.describe('a draft that is ready to submit', () => {
  test.beforeEach(async ({ app, borrower }) => {
    await app.signIn(borrower.email);
    await prepareApplication(app);
  });

  test('survives a restart with its photos', async ({ app, borrower }) => {
    await app.launch();
    await app.pressButtons(/^Unfinished application/, 'Submit');
    await app.expectText('Timeline');
    expect(await borrower.findApplication()).toMatchObject({
      purpose: 'Home repairs',
      documents: [{ kind: 'id_front' }, { kind: 'id_back' }],
    });
  });

  test('resumes a broken upload without repeating a photo', async ({
    app,
    page,
  }) => {
    let uploadCount = 0;
    await page.route('**/documents', (route) =>
      ++uploadCount === 2 ? route.abort() : route.continue()
    );
    await app.pressButtons('Submit');
    await app.expectText('No connection');
    await app.pressButtons('Submit');
    await app.expectText('Timeline');
    expect(uploadCount).toBe(3);
  });

  test('uploads after its access token has expired', async ({ app, page }) => {
    await page.route(
      '**/documents',
      (route) => route.fulfill({ status: 401 }),
      { times: 1 }
    );
    await app.pressButtons('Submit');
    await app.expectText('Timeline', 'ID front, ID back');
  });

  test('shows progress on a weak signal', async ({ app, context, page }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 100,
      downloadThroughput: -1,
      uploadThroughput: 300_000 / 8,
    });
    await app.pressButtons('Submit');
    await app.expectText(/Sending photo \d of 2/, 'Timeline');
  });

  test('leaves no local copy once submitted, even if the reply is lost', async ({
    app,
    page,
  }) => {
    await dropNextReply(app, '**/submit');
    await app.pressButtons('Submit');
    await app.expectText('Timeline');
    await expect
      .poll(() =>
        page.evaluate(async () => [
          localStorage.getItem('draftFile'),
          await caches.has('draftPhotos'),
        ])
      )
      .toEqual([null, false]);
  });
});

test('a file that is not a picture is refused', async ({ app, borrower }) => {
  await app.signIn(borrower.email);
  await app.pressButtons('Apply');
  await fillLoanAndIncome(app);
  await chooseFromGallery(app, 'ID front', Buffer.from('not a picture'));
  await app.expectText('We could not use that picture.');
});

test('an offer that was replaced on screen is not accepted', async ({
  app,
  borrower,
}) => {
  const applicationId = await borrower.submitApplication();
  await borrower.makeOffer(applicationId, { annualRate: 12_00 });
  await app.signIn(borrower.email);
  await app.pressButtons(/Your offer is ready/, 'Accept');
  await borrower.makeOffer(applicationId, { annualRate: 24_00 });
  await app.pressButtons('Accept the offer');
  await app.expectText('We changed this offer', '24% a year');
  expect(await borrower.findApplication()).toMatchObject({ status: 'offered' });
});

test('a submitted application can be withdrawn', async ({ app, borrower }) => {
  await borrower.submitApplication();
  await app.signIn(borrower.email);
  await app.pressButtons(/Submitted$/, 'Withdraw application', 'Withdraw it');
  await app.expectText('You withdrew this application.');
});
