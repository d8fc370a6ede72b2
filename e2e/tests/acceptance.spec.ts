// The twelve acceptance checks of the product's specification.
import { formatMoney } from '@lunas/core';
import { ON_TIME_PAYMENTS, createEmail } from '../support/Borrower';
import { expect, test } from '../support/fixtures';
import { prepareApplication, startTransfer } from '../support/flows';

test('1. Calculator', async ({ app, context }) => {
  await context.setOffline(true);
  await app.pressButtons('Try the calculator');
  await app.selectTab('Personal');
  await app.fillFields({ Amount: 'S$ 10,000', Tenure: '24', Rate: '12%' });
  await expect(app.getFigure('Monthly payment')).toContainText('S$470.73');
  await expect(app.getFigure('Total interest')).toContainText('S$1,297.65');
});

test('2. Tenure limit', async ({ app }) => {
  await app.pressButtons('Try the calculator');
  await app.selectTab('Business');
  await app.fillFields({ Tenure: '130' });
  await app.expectText('Choose 3–120 months.');
});

test('3. Rate cap', async ({ app }) => {
  await app.pressButtons('Try the calculator');
  await app.fillFields({ Rate: '40' });
  await expect(app.getField('Rate')).toHaveValue('36');
  await app.expectText(
    '40% is above the cap, so we changed it to 36% a year.',
    'S$502.31'
  );
});

test('4. Incomplete profile', async ({ app }) => {
  await app.signIn(createEmail());
  await app.pressButtons('Later', 'Apply');
  await app.expectText('Profile setup', 'Complete your profile first.');
});

test('5. Foreigner documents', async ({ app, borrower }) => {
  await app.signIn(borrower.email);
  await prepareApplication(app, 'Foreigner');
  await expect(app.getButton('Submit')).toBeDisabled();
  await app.expectText('Still missing: Work pass.');
});

test('6. Submit', async ({ app, borrower }) => {
  await app.signIn(borrower.email);
  await prepareApplication(app);
  await app.pressButtons('Submit');
  await expect(app.getFigure('Timeline')).toContainText(
    /Submitted29 Apr 2027, 10:0\d am/
  );
  expect(await borrower.findApplication()).toMatchObject({
    status: 'submitted',
    amount: 5_000_00,
  });
});

test('7. Accept offer', async ({ app, borrower }) => {
  await borrower.makeOffer(await borrower.submitApplication());
  await app.signIn(borrower.email);
  await app.pressButtons(/Your offer is ready/, 'Accept', 'Accept the offer');
  await app.expectText('Accepted', 'Next, visit us to sign.');
  expect(await borrower.findApplication()).toMatchObject({
    status: 'accepted',
  });
});

test('8. Overdue fee', async ({ app, borrower }) => {
  await borrower.createLoan({ payments: ON_TIME_PAYMENTS.slice(0, 2) });
  await app.signIn(borrower.email);
  await app.expectText('S$530.73 overdue');
  await app.openLoan();
  await expect(app.getButton(/^15 Apr 2027/)).toContainText('Overdue');
  await app.selectTab('Fees and terms');
  await expect(app.getFigure('Fees charged')).toHaveText(
    'Fees chargedLate fee16 Apr 2027 · instalment 3S$60.00Unpaid'
  );
});

test('9. Payment', async ({ app, borrower, loan }) => {
  await app.openLoan();
  await app.pressButtons('Pay S$470.73');
  await startTransfer(app);
  await app.expectText('Pending · waiting for your transfer');
  await borrower.confirmTransfer(loan);
  await app.expectText('Payment succeeded');
  await app.pressButtons('Done');
  await expect(app.getButton(/^15 May 2027/)).toContainText('Paid');
  await app.pressButtons('Back', 'Transactions');
  await expect(app.getButton(/^Payment 29 Apr/)).toContainText(
    'S$470.73Succeeded'
  );
});

test('10. Early settlement', async ({ app, borrower }) => {
  await borrower.createLoan({ startDate: '2027-03-30', payments: [] });
  await app.signIn(borrower.email);
  await app.openLoan();
  await app.selectTab('Settle');
  await expect(app.getFigure('Early repayment fee')).toContainText('S$0.00');
  await app.expectText('Free until 28 Jun 2027');
});

test('11. Appointment limit', async ({ app, borrower }) => {
  await borrower.bookAppointment('2027-04-29T11:00:00+08:00');
  await app.signIn(borrower.email);
  await app.selectTab('Appointments');
  await app.pressButtons('Cancel');
  await app.expectText(
    'A visit can be cancelled or moved up to 2 hours before it starts. Please call us on +65 6000 0000.'
  );
});

test('12. Offline cache', async ({ app, context, loan }) => {
  await context.setOffline(true);
  await app.selectTab('Loans');
  await app.expectText(
    /Offline – last updated 29 Apr 2027, 10:0\d am/,
    formatMoney(loan.outstandingPrincipal)
  );
  await app.openLoan();
  await expect(app.getButton('Pay S$470.73')).toBeDisabled();
});
