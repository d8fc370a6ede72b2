import { expect, test } from '../support/fixtures';
import {
  dropNextReply,
  startTransfer,
  startWalletPayment,
} from '../support/flows';

test.beforeEach(async ({ app, loan: _loan }) => {
  await app.pressButtons('Pay');
});

test('a full settlement closes the loan', async ({ app, page }) => {
  await app.selectOption('Full settlement');
  await startWalletPayment(app);
  await app.expectText('Paid in full', 'S$9,095.60');
  await expect(page.getByTestId('confetti')).toBeAttached();
  await app.pressButtons('Done');
  await app.expectText('No active loans');
});

test('a declined wallet payment says that no money moved', async ({
  app,
  backend,
}) => {
  backend.gateway.setMode('decline');
  await startWalletPayment(app);
  await app.expectText('Payment failed', 'no money moved');
  await app.pressButtons('Make a new payment');
  await app.expectText('Due 15 May');
});

test('closing the wallet sheet creates nothing', async ({
  app,
  borrower,
  loan,
}) => {
  await startWalletPayment(app, 'Close');
  await expect(app.getText('Confirm your payment')).toHaveCount(0);
  expect(await borrower.listAppPayments(loan)).toEqual([]);
});

test('a reply lost in transit, and then a restart, make one payment', async ({
  app,
  borrower,
  loan,
}) => {
  await dropNextReply(app, '**/api/payments');
  await startWalletPayment(app);
  await app.expectText('Your payment was started');
  await app.launch();
  await app.pressButtons(/^Check your S\$470.73 payment/, 'View payment');
  await app.expectText('Payment succeeded');
  expect(await borrower.listAppPayments(loan)).toHaveLength(1);
});

test('a 5xx is retried only by the borrower, under the same idempotency key', async ({
  app,
  page,
}) => {
  const keys = [];
  await page.route('**/api/payments', (route) => {
    keys.push(route.request().headers()['idempotency-key']);
    return keys.length === 1
      ? route.fulfill({ status: 502, body: 'Bad Gateway' })
      : route.continue();
  });
  await startTransfer(app);
  await app.expectText('We did not get an answer');
  await app.launch();
  await app.pressButtons(/^Check your/);
  await app.expectText('Start again');
  expect(keys).toHaveLength(1);
  await app.pressButtons('Try again');
  await app.expectText('Pending · waiting for your transfer');
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('two taps in one frame make one payment', async ({
  app,
  borrower,
  loan,
}) => {
  await app.pressButtons(/^Review/);
  await app.getButton('Confirm and get the code').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.expectText('Pending · waiting for your transfer');
  expect(await borrower.listAppPayments(loan)).toHaveLength(1);
});

test('a request that arrives after the borrower started again is not paid twice', async ({
  app,
  borrower,
  loan,
  page,
}) => {
  await page.route('**/api/payments', (route) => route.abort(), { times: 1 });
  const delayedRequest = page.waitForRequest('**/api/payments');
  await startWalletPayment(app);
  await app.pressButtons('Start again');
  await startWalletPayment(app);
  await app.expectText('Payment succeeded');
  expect((await page.request.fetch(await delayedRequest)).status()).toBe(409);
  expect(await borrower.listAppPayments(loan)).toHaveLength(1);
});

test('a loan that is settled elsewhere is not replaced by another', async ({
  app,
  borrower,
  loan,
}) => {
  await borrower.createLoan({ loanType: 'business' });
  await borrower.callBackOffice('recordPayment', loan.id, {
    amount: loan.settlementQuote.total,
    method: 'cash',
    paidAt: '2027-04-29T09:00:00+08:00',
  });
  await app.returnToForeground();
  await app.expectText('This loan is settled');
});
