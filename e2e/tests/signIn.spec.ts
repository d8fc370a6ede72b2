import { borrowerRoutes } from '@lunas/core';
import { createEmail } from '../support/Borrower';
import { expect, test } from '../support/fixtures';
import { waitForStoredCache } from '../support/flows';

test('an address in capitals and a code pasted with a space sign in', async ({
  app,
  borrower,
}) => {
  const code = await app.requestCode(` ${borrower.email.toUpperCase()} `);
  await app.fillFields({
    '6-digit code': `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  await app.expectText('Hello, Sample Borrower');
});

test('an expired code says so, and a new one signs in', async ({
  app,
  backend,
  setTime,
}) => {
  const email = createEmail();
  const code = await app.requestCode(email);
  await setTime('2027-04-29T10:12:00+08:00');
  await app.fillFields({ '6-digit code': code });
  await app.expectText('Code expired');
  await app.pressButtons('Send a new code');
  await app.expectText('We sent a new code.');
  await app.fillFields({
    '6-digit code': await backend.inbox.waitForCode(email),
  });
  await app.expectText('Profile setup');
});

test('the code screen survives a restart', async ({ app, borrower }) => {
  const code = await app.requestCode(borrower.email);
  await app.expectText('Check your e-mail');
  await app.launch();
  await app.fillFields({ '6-digit code': code });
  await app.expectText('Hello, Sample Borrower');
});

test('asking for a code with no network says "No connection"', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.fillFields({ 'E-mail address': createEmail() });
  await app.pressButtons('Send me a code');
  await app.expectText('No connection');
});

test('a borrower who returns after two weeks is still signed in, with one refresh', async ({
  app,
  page,
  setTime,
  loan: _loan,
}) => {
  const refreshes = [];
  page.on(
    'request',
    (request) =>
      request.url().endsWith('/auth/refresh') && refreshes.push(request)
  );
  await setTime('2027-05-16T10:00:00+08:00');
  await app.launch();
  await app.expectText('S$530.73 overdue');
  expect(refreshes).toHaveLength(1);
});

test('a session older than 90 days asks to sign in again', async ({
  app,
  setTime,
  loan: _loan,
}) => {
  await setTime('2027-08-01T10:00:00+08:00');
  await app.launch();
  await app.expectText('please sign in again');
});

test('signing out leaves nothing of the borrower on the phone', async ({
  app,
  page,
  borrower,
  loan,
}) => {
  await app.pressButtons(
    /^Turn on reminders/,
    'Calculator',
    'Apply with these values'
  );
  await app.fillFields({ 'What is the loan for?': 'Private purpose' });
  await app.pressButtons('Save and close');
  await waitForStoredCache(app, loan.id);
  await app.selectTab('More');
  await app.pressButtons('Sign out');
  await app.expectText(
    'Your unfinished application and its photos are removed too.'
  );
  await app.pressButtons('Sign out');
  await app.expectText('Send me a code');
  await waitForStoredCache(app, 'Example Credit');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(
      [
        loan.id,
        borrower.email,
        'Private purpose',
        'Sample Borrower',
        'refreshToken',
      ].join('|')
    )
  );
});

test('a completed deletion ends access', async ({ app, borrower }) => {
  await app.signIn(borrower.email);
  await app.selectTab('More');
  await app.pressButtons(
    'Delete account',
    'Request deletion',
    'Send the request'
  );
  await app.expectText('Deletion requested');
  const { request } = await borrower.client.call(
    borrowerRoutes.getDeletionStatus
  );
  await borrower.callBackOffice('completeDeletion', request.id);
  await app.returnToForeground();
  await app.expectText('Send me a code');
});
