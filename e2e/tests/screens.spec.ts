// Visits each screen in each of its states; see checkScreen for what must hold.
import {
  seedArrearsBorrower,
  seedEstablishedBorrower,
} from '@lunas/dev/sampleData';
import { createEmail } from '../support/Borrower';
import { START_TIME, test } from '../support/fixtures';
import {
  enterCustomAmount,
  fillLoanAndIncome,
  fillProfile,
  startWalletPayment,
  takeIdPhotos,
} from '../support/flows';
import { checkScreen } from '../support/screenCheck';

async function signInWithSample(app, seedBorrower) {
  const email = createEmail();
  await seedBorrower(app.backend, email, START_TIME.slice(0, 10));
  await app.signIn(email);
}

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

test('loans', async ({ app }) => {
  await signInWithSample(app, seedEstablishedBorrower);
  await checkScreen(app, 'home', 'Your offer is ready');
  await app.selectTab('Loans');
  await checkScreen(app, 'loans', 'Business loan');
  await app.openLoan(/S\$10,000.00 on/);
  await checkScreen(app, 'loan-schedule', '15 May 2027');
  await app.pressButtons(/^15 Apr 2027/);
  await checkScreen(app, 'loan-instalment', 'Instalment 3 of 24');
  await app.pressButtons('Close');
  await app.selectTab('Settle');
  await checkScreen(app, 'loan-quote', 'S$9,095.60');
  await app.pressButtons('Back', /S\$5,000.00 on/);
  await checkScreen(app, 'loan-capped', 'above the cap');
  await app.pressButtons('Back');
  await app.selectTab('Closed');
  await checkScreen(app, 'loans-closed', 'Settled on');
  await app.pressButtons(/Settled on/);
  await checkScreen(app, 'loan-settled', 'Paid in full on');
  await app.pressButtons('Back', 'Transactions');
  await checkScreen(app, 'transactions', 'Apr 2027');
  await app.pressButtons(/^Late fee/);
  await checkScreen(app, 'transaction-fee', 'Reference');
});

test('three instalments behind on S$200,000', async ({ app }) => {
  await signInWithSample(app, seedArrearsBorrower);
  await checkScreen(app, 'behind-home', 'overdue');
  await app.openLoan();
  await checkScreen(app, 'behind-schedule', 'to catch up');
  await app.selectTab('Fees and terms');
  await checkScreen(app, 'behind-terms', 'Fees charged');
  await app.selectTab('Settle');
  await checkScreen(app, 'behind-quote', 'Earlier interest');
  await app.pressButtons(/^Settle for/);
  await checkScreen(app, 'behind-pay', 'This settles your loan');
});

test('paying by transfer', async ({ app, borrower, loan }) => {
  await borrower.createLoan({
    loanType: 'business',
    startDate: '2027-04-28',
    payments: [],
  });
  await app.returnToForeground();
  await app.selectTab('Pay');
  await app.pressButtons(/Change$/);
  await checkScreen(app, 'pay-choose-loan', 'Choose a loan');
  await app.pressButtons('Close');
  await enterCustomAmount(app, '2,000');
  await checkScreen(app, 'pay', 'Finish 3 months sooner');
  await app.pressButtons(/^Review/);
  await checkScreen(app, 'pay-confirm', 'Confirm your payment');
  await app.pressButtons('Confirm and get the code');
  await checkScreen(app, 'payment-transfer', 'Pay by Fri 30 Apr.');
  await app.pressButtons('Back');
  await checkScreen(app, 'pay-pending', 'A payment is pending');
  await app.pressButtons('View pending payment');
  await borrower.confirmTransfer(loan);
  await checkScreen(app, 'payment-succeeded', 'Principal left after this');
  await app.pressButtons('Done');
  await app.openLoan(/^Personal loan/);
  await checkScreen(app, 'loan-extra-principal', 'Extra principal');
});

test('paying by wallet', async ({ app, backend, borrower, page }) => {
  await borrower.createLoan();
  await app.signIn(borrower.email);
  backend.gateway.setMode('hold');
  await page.route('**/api/payments', (route) => route.abort(), { times: 1 });
  await app.pressButtons('Pay');
  await startWalletPayment(app);
  await checkScreen(app, 'pay-unanswered', 'Start again');
  await app.pressButtons('Try again');
  await checkScreen(app, 'payment-pending', 'We are waiting for your bank.');
  backend.gateway.setMode('decline');
  await checkScreen(app, 'payment-failed', 'Payment failed');
  await app.setDevice({ isCompromised: true });
  await app.launch();
  await app.pressButtons(/^Payments are off/);
  await checkScreen(app, 'pay-rooted', 'Other ways to pay');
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
