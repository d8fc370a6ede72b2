import jsQR from 'jsqr';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { enterCustomAmount, startTransfer } from '../support/flows';

async function decodeQrCode(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test.describe('a pending transfer', () => {
  let payment;

  test.beforeEach(async ({ app, borrower, loan }) => {
    await app.pressButtons('Pay');
    await startTransfer(app);
    await app.expectText('Pending · waiting for your transfer');
    payment = await borrower.waitForPendingPayment(loan);
  });

  test('has a QR code that decodes from a screenshot', async ({ page }) => {
    await expect
      .poll(async () => decodeQrCode(await page.screenshot()))
      .toBe(payment.instructions.payNowPayload);
  });

  test('saves a QR code that decodes', async ({ app }) => {
    const download = await app.downloadFile('Save code');
    expect(await decodeQrCode(await download.path())).toBe(
      payment.instructions.payNowPayload
    );
  });

  test('copies its reference', async ({ app, page }) => {
    await app.pressButtons(/^Copy Reference/);
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(payment.reference);
  });

  test('says "Still processing" after 10 minutes and blocks another payment', async ({
    app,
    setTime,
  }) => {
    await setTime('2027-04-29T10:12:00+08:00');
    await app.pressButtons('Back');
    await app.selectTab('Pay');
    await app.expectText('A payment is pending');
    await expect(app.getButton(/^Review/)).toHaveCount(0);
    await app.pressButtons('View pending payment');
    await app.expectText('Still processing');
  });

  test('can be cancelled, which frees the loan for another payment', async ({
    app,
  }) => {
    await app.pressButtons(
      "I haven't sent this transfer",
      'Cancel the transfer'
    );
    await app.expectText('Transfer cancelled');
    await app.pressButtons('Make a new payment');
    await expect(app.getButton('Review S$470.73')).toBeEnabled();
  });

  test('shows its result after the app was killed', async ({
    app,
    page,
    borrower,
    loan,
  }) => {
    await page.goto('about:blank');
    await borrower.confirmTransfer(loan);
    await app.launch();
    await app.pressButtons(/^S\$470.73 received/);
    await app.expectText('Payment succeeded');
  });

  test('that arrives short counts what arrived', async ({
    app,
    borrower,
    loan,
  }) => {
    await borrower.confirmTransfer(loan, { amount: 400_00 });
    await app.returnToForeground();
    await app.expectText(
      'S$400.00 arrived',
      'you next pay S$70.73 on 15 May 2027.'
    );
  });

  test('has a PDF receipt once confirmed', async ({ app, borrower, loan }) => {
    await borrower.confirmTransfer(loan);
    await app.returnToForeground();
    const download = await app.downloadFile('Receipt');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});

test('a transfer sent on the due date and confirmed two days later undoes the late fee', async ({
  app,
  borrower,
  loan,
  setTime,
}) => {
  await setTime('2027-05-15T21:00:00+08:00');
  await app.launch();
  await app.pressButtons('Pay');
  await startTransfer(app);
  await app.expectText('Pay by Sat 15 May.');

  await setTime('2027-05-17T09:00:00+08:00');
  await app.launch();
  await app.expectText('S$530.73 overdue');
  await borrower.confirmTransfer(loan, { paidAt: '2027-05-15T21:05:00+08:00' });

  await app.openLoan();
  await expect(app.getButton(/^15 May 2027/)).toContainText('S$470.73Paid');
  await app.selectTab('Fees and terms');
  await app.expectText('Cancelled', 'This fee no longer applies');
});

test('a quote that changed overnight is refused, and the new one is shown', async ({
  app,
  setTime,
  loan: _loan,
}) => {
  await app.pressButtons('Pay');
  await app.selectOption('Full settlement');
  await app.pressButtons('Review S$9,095.60');
  await setTime('2027-04-30T00:01:00+08:00');
  await app.pressButtons('Confirm and get the code');
  await app.expectText('Your loan has changed', 'Review S$9,098.56');
});

test('a custom amount shows its split and savings as it is typed', async ({
  app,
  loan: _loan,
}) => {
  await app.pressButtons('Pay');
  await enterCustomAmount(app, 'S$ 2,000');
  await expect(app.getFigure('Principal')).toContainText('S$1,919.39');
  await app.expectText(
    'Finish 3 months sooner and save S$319.31 in interest',
    '15 Jun 2027'
  );
});

test('an amount above the PayNow limit has account details and no QR code', async ({
  app,
  borrower,
  page,
}) => {
  await borrower.createLoan({
    loanType: 'business',
    principal: 200_000_00,
    startDate: '2027-04-15',
    payments: [],
  });
  await app.signIn(borrower.email);
  await app.pressButtons('Pay');
  await app.selectOption('Full settlement');
  await startTransfer(app);
  await app.expectText("above PayNow's limit", '000-000000-0');
  await expect(page.getByRole('img', { name: 'PayNow QR code' })).toHaveCount(
    0
  );
});
