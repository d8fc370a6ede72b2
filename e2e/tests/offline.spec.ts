import { expect, test } from '../support/fixtures';
import { waitForStoredCache } from '../support/flows';

test.beforeEach(async ({ app, borrower }) => {
  const loan = await borrower.createLoan();
  const appointment = await borrower.bookAppointment(
    '2027-05-04T14:30:00+08:00'
  );
  await app.signIn(borrower.email);
  await waitForStoredCache(
    app,
    loan.accountNumber,
    appointment.id,
    'disbursement'
  );
});

test('a cold start offline shows screens that were never opened', async ({
  app,
}) => {
  await app.setDevice({ isOffline: true });
  await app.launch();
  await app.expectText('Offline – last updated', 'S$470.73');
  await app.pressButtons(/^Transactions/, /^Payment 15 Apr/);
  await app.expectText('S$378.18');
  await app.pressButtons('Back', 'Back');
  await app.selectTab('Appointments');
  await app.expectText('Tue 4 May, 2:30 pm', 'Connect to book.');
  await app.openLoan();
  await app.expectText('381.96 principal · 88.77 interest');
});

test('an old quote shows its date, also after a second offline start', async ({
  app,
  setTime,
}) => {
  await app.setDevice({ isOffline: true });
  await setTime('2027-05-03T10:00:00+08:00');
  await app.launch();
  await waitForStoredCache(app, 'no_connection');
  await app.launch();
  await app.openLoan();
  await app.selectTab('Settle');
  await app.expectText('This quote is from 29 Apr 2027.', 'S$9,095.60');
});

test('an unreachable server counts as offline until it answers again', async ({
  app,
  page,
}) => {
  await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
  await app.launch();
  await app.expectText('Offline – last updated');
  await expect(app.getButton('Pay')).toBeDisabled();
  await page.unrouteAll();
  await expect(app.getButton('Pay')).toBeEnabled();
});

test('reconnecting fetches what changed', async ({
  app,
  borrower,
  context,
}) => {
  await context.setOffline(true);
  await app.expectText('Offline');
  await borrower.createLoan();
  await context.setOffline(false);
  await app.expectText('2 active loans');
});
