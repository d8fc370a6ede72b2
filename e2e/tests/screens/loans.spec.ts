// Visits each screen in each of its states; see checkScreen for what must hold.
import {
  seedArrearsBorrower,
  seedEstablishedBorrower,
} from '@lunas/dev/sampleData';
import { test } from '../../support/fixtures';
import {
  enterCustomAmount,
  signInWithSample,
  startTransfer,
  startWalletPayment,
} from '../../support/flows';
import { checkScreen } from '../../support/screenCheck';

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

test('a transfer that takes days, and then settles', async ({
  app,
  borrower,
  loan,
  setTime,
}) => {
  await app.pressButtons('Pay');
  await app.selectOption('Full settlement');
  await startTransfer(app);
  await app.pressButtons("I haven't sent this transfer");
  await checkScreen(app, 'payment-cancel', 'Cancel this transfer?');
  await setTime('2027-05-02T10:00:00+08:00');
  await app.launch();
  await checkScreen(app, 'home-pending', 'payment pending');
  await app.pressButtons('Pending');
  await checkScreen(app, 'payment-expired', 'This code was valid until');
  await borrower.confirmTransfer(loan, { amount: 9_100_00 });
  await checkScreen(app, 'payment-settled', 'To be refunded');
});

test("the back office's decisions", async ({ app, borrower }) => {
  const loan = await borrower.createLoan();
  await borrower.callBackOffice('reversePayment', loan.history.payments[2].id, {
    reason: 'Returned by the bank.',
  });
  await borrower.callBackOffice(
    'waiveFee',
    loan.id,
    { reason: 'First time late.' },
    { seq: 3 }
  );
  await borrower.callBackOffice('closeLoan', loan.id, {
    reason: 'Moved to a repayment plan.',
  });
  const applicationId = await borrower.submitApplication();
  await borrower.makeOffer(applicationId);
  await borrower.callBackOffice('rejectApplication', applicationId, {
    note: 'We could not confirm your income.',
  });
  await app.signIn(borrower.email);
  await checkScreen(app, 'home-closed', 'payment reversed');
  await app.pressButtons(/payment reversed/);
  await checkScreen(app, 'payment-reversed', 'Returned by the bank.');
  await app.pressButtons('Back', /Not approved$/);
  await checkScreen(app, 'application-rejected', 'Offer that has ended');
  await app.pressButtons('Back', /still owed/);
  await checkScreen(app, 'loan-closed', 'Moved to a repayment plan.');
  await app.selectTab('Fees and terms');
  await checkScreen(app, 'loan-waived-fee', 'First time late.');
});
