// Visits each screen in each of its states; see checkScreen for what must hold.
import { seedEstablishedBorrower } from '@lunas/dev/sampleData';
import { createEmail } from '../../support/Borrower';
import { test } from '../../support/fixtures';
import {
  fillLoanAndIncome,
  fillProfile,
  signInWithSample,
  takeIdPhotos,
} from '../../support/flows';
import { checkScreen } from '../../support/screenCheck';

test('signed out', async ({ app }) => {
  await checkScreen(app, 'sign-in', 'Licence 000/2027');
  await app.pressButtons('Loan terms');
  await checkScreen(app, 'terms', 'Representative example');
  await app.pressButtons('Back', 'Try the calculator');
  await app.fillFields({ Amount: '10000', Tenure: '24', Rate: '12' });
  await checkScreen(app, 'calculator', 'S$470.73');
  await app.fillFields({ Amount: '200000', Tenure: '60', Rate: '48' });
  await checkScreen(app, 'calculator-capped', 'We cannot offer this');
  await app.fillFields({ Amount: '750', Tenure: '130' });
  await checkScreen(app, 'calculator-errors', 'Use steps of');
  await app.selectTab('Payday');
  await app.selectTab('Weeks');
  await app.fillFields({ Amount: '1000', Tenure: '10' });
  await app.pressButtons(/^Schedule/);
  await app.getText('Month 3').scrollIntoViewIfNeeded();
  await checkScreen(app, 'calculator-schedule', 'Month 3');
  await app.pressButtons('Back');
  const code = await app.requestCode(createEmail());
  await app.fillFields({
    '6-digit code': code === '000000' ? '111111' : '000000',
  });
  await checkScreen(app, 'sign-in-code', 'That code is not right.');
});

test('a new borrower', async ({ app }) => {
  await app.signIn(createEmail());
  await checkScreen(app, 'profile-setup', 'Tell us about yourself.');
  await app.pressButtons('Save');
  await checkScreen(app, 'profile-errors', 'Check these fields');
  await fillProfile(app);
  await app.pressButtons('Save');
  await checkScreen(app, 'home-empty', 'No loans yet');
  await app.pressButtons(/^Transactions/);
  await checkScreen(app, 'transactions-empty', 'No transactions yet');
  await app.pressButtons('Back', /^Applications/);
  await checkScreen(app, 'applications-empty', 'No applications yet');
  await app.pressButtons('Back');
  await app.selectTab('Loans');
  await checkScreen(app, 'loans-empty', 'No loans yet');
  await app.selectTab('Pay');
  await checkScreen(app, 'pay-empty', 'Nothing to pay');
  await app.selectTab('Appointments');
  await checkScreen(app, 'appointments-empty', 'No visits booked');
});

test('applying', async ({ app, borrower }) => {
  await app.signIn(borrower.email);
  await app.pressButtons('Apply', 'Continue');
  await checkScreen(app, 'apply-1-loan', 'Tell us in a few words.');
  await fillLoanAndIncome(app);
  await app.pressButtons('Back');
  await checkScreen(app, 'apply-2-income', 'Work and income');
  await app.pressButtons('Continue');
  await takeIdPhotos(app);
  await app.setDevice({ deniesCamera: true });
  await app.pressButtons('Camera: Payslip');
  await checkScreen(app, 'apply-3-photos', 'not allowed to use the camera');
  await app.pressButtons(/^ID front/);
  await checkScreen(app, 'apply-3-preview', 'Can you read every word?');
  await app.pressButtons('Close', 'Continue');
  await checkScreen(app, 'apply-4-review', 'Estimated cost');
  await app.pressButtons('Save and close', /^Applications/);
  await checkScreen(app, 'applications-draft', 'Discard draft');
  await app.pressButtons(/Resume/, 'Submit');
  await checkScreen(app, 'application-submitted', 'Timeline');
});

test('an offer and its signing visit', async ({ app }) => {
  await signInWithSample(app, seedEstablishedBorrower);
  await app.pressButtons(/Your offer is ready/);
  await checkScreen(app, 'application-offer', 'above the cap');
  await app.pressButtons('Accept');
  await checkScreen(app, 'application-accept', 'Accept this offer?');
  await app.pressButtons('Accept the offer');
  await checkScreen(app, 'application-accepted', 'Next, visit us to sign.');
  await app.pressButtons('Book a signing visit');
  await app.selectOption('Sun 2');
  await checkScreen(app, 'book-closed', 'We are closed on');
  await app.selectOption('Thu 29');
  await app.selectOption('11:00 am');
  await checkScreen(app, 'book', 'Book Thu 29 Apr');
  await app.pressButtons(/^Book Thu/);
  await checkScreen(app, 'appointments', 'Bring your original ID');
  await app.page.getByRole('button', { name: 'Cancel' }).first().click();
  await checkScreen(app, 'appointments-too-late', 'Too late to change it here');
  await app.pressButtons('Close', 'Reschedule');
  await checkScreen(app, 'book-reschedule', '11:00 am');
});

test('More', async ({ app, borrower }) => {
  await borrower.createLoan();
  await app.signIn(borrower.email);
  await app.selectTab('More');
  await checkScreen(app, 'more', 'Your lender');
  await app.pressButtons(/^Profile/);
  await checkScreen(app, 'profile', '•••••000J');
  await app.pressButtons('Back', 'Notifications');
  await checkScreen(app, 'more-notifications', 'Allow notifications');
  await app.pressButtons('Back', 'Delete account');
  await checkScreen(app, 'more-delete', 'What we must keep');
  await app.pressButtons('Request deletion', 'Send the request');
  await checkScreen(app, 'more-delete-requested', 'Deletion requested');
  await app.pressButtons('Back', 'Sign out');
  await checkScreen(app, 'more-sign-out', 'Sign out?');
});

test('a weak signal', async ({ app, borrower, page }) => {
  await borrower.createLoan();
  const stalledRoutes = [];
  await page.route('**/api/loans?*', (route) => stalledRoutes.push(route));
  await app.signIn(borrower.email);
  await checkScreen(app, 'home-loading', 'Hello');
  await app.setDevice({ isOffline: true });
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await checkScreen(app, 'home-error', 'We could not load this');
  await page.unrouteAll();
  await app.setDevice({ isOffline: false });
  await app.expectText('Next instalment');
  await app.setDevice({ isOffline: true });
  await checkScreen(app, 'home-offline', 'Offline – last updated');
});
