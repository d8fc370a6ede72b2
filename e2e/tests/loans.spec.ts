import { readFile } from 'node:fs/promises';
import { ON_TIME_PAYMENTS } from '../support/Borrower';
import { expect, test } from '../support/fixtures';

test('an instalment explains its interest, extra principal included', async ({
  app,
  borrower,
}) => {
  await borrower.createLoan({
    payments: [
      ...ON_TIME_PAYMENTS,
      { amount: 2_000_00, method: 'cash', paidAt: '2027-04-29T09:00:00+08:00' },
    ],
  });
  await app.signIn(borrower.email);
  await app.openLoan();
  await app.pressButtons(/^15 May 2027/);
  await expect(app.getFigure('Interest')).toContainText('S$80.61');
  await app.expectText(
    'The balance × 1% a month',
    'Less 16 of 30 days on S$1,529.27 of extra principal'
  );
});

test('the quote and the preview say when settling costs more than paying to the end', async ({
  app,
  borrower,
}) => {
  await borrower.createLoan({
    annualRate: 0,
    earlyFeeFreeDays: 0,
    startDate: '2027-04-01',
    payments: [],
  });
  await app.signIn(borrower.email);
  await app.openLoan();
  await app.selectTab('Settle');
  await app.expectText('S$200.00 more than paying to the end');
  await app.pressButtons(/^Settle for/);
  await app.expectText(
    'An early repayment fee of S$200.00 applies.',
    'S$200.00 more than paying to the end'
  );
});

test('a rate above the cap from a faulty server is shown and computed at 36%', async ({
  app,
  borrower,
  page,
}) => {
  await borrower.createLoan({
    principal: 5_000_00,
    tenure: 12,
    startDate: '2027-04-15',
    payments: [],
  });
  await page.route('**/api/loans?*', async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.items[0], {
      annualRate: 48,
      nextInstalmentAmount: 532.76,
    });
    await route.fulfill({ json });
  });
  await app.signIn(borrower.email);
  await app.openLoan();
  await app.expectText('The agreed 48% is above the cap', 'Pay S$502.31');
  await expect(app.getFigure('Rate')).toContainText('36% a year');
  await page.unrouteAll({ behavior: 'wait' });
});

test('a waived fee shows as cancelled, with the reason', async ({
  app,
  borrower,
}) => {
  const loan = await borrower.createLoan({
    payments: ON_TIME_PAYMENTS.slice(0, 2),
  });
  await borrower.callBackOffice(
    'waiveFee',
    loan.id,
    { reason: 'First time late' },
    { seq: 3 }
  );
  await app.signIn(borrower.email);
  await app.openLoan();
  await app.selectTab('Fees and terms');
  await app.expectText(
    'We waived this fee: First time late',
    'Cancelled',
    'Pay S$470.73'
  );
});

test('cash beyond the quote shows as a refund due until it is refunded', async ({
  app,
  borrower,
}) => {
  const loan = await borrower.createLoan({
    payments: [
      {
        amount: 10_100_00,
        method: 'cash',
        paidAt: '2027-01-29T12:00:00+08:00',
      },
    ],
  });
  await app.signIn(borrower.email);
  await app.pressButtons(/^We owe you S\$54.84/);
  await app.expectText('You paid more than was needed.');
  await borrower.callBackOffice('recordRefund', loan.id, {
    amount: 54_84,
    method: 'cash',
  });
  await app.returnToForeground();
  await expect(app.getText('We owe you')).toHaveCount(0);
});

test('a loan closed unpaid says why and what is still owed', async ({
  app,
  borrower,
  loan,
}) => {
  await borrower.callBackOffice('closeLoan', loan.id, {
    reason: 'Moved to a repayment plan',
  });
  await app.returnToForeground();
  await app.pressButtons(/still owed/);
  await app.expectText(
    'Interest and fees stopped on that day.',
    'Moved to a repayment plan'
  );
});

test('a reversed payment says why', async ({ app, borrower, loan }) => {
  await borrower.callBackOffice('reversePayment', loan.history.payments[2].id, {
    reason: 'Returned by the bank',
  });
  await app.returnToForeground();
  await app.pressButtons(/^S\$470.73 payment reversed/);
  await app.expectText('Payment reversed', 'Returned by the bank');
});

test('the statement goes to the share sheet as a PDF', async ({
  app,
  loan,
}) => {
  await app.openLoan();
  const download = await app.downloadFile('Statement');
  expect(download.suggestedFilename()).toBe(
    `Lunas statement ${loan.accountNumber}.pdf`
  );
  expect(await readFile(await download.path(), 'latin1')).toMatch(
    /^%PDF-.*%%EOF\s*$/s
  );
});

test('transactions filter by loan and type', async ({
  app,
  borrower,
  page,
}) => {
  await borrower.createLoan();
  await borrower.createLoan({ loanType: 'business', payments: [] });
  await app.signIn(borrower.email);
  await app.pressButtons(/^Transactions/, /^Loan, /);
  await app.selectOption('Business loan');
  await app.pressButtons(/^Type, /);
  await app.selectOption('Payouts');
  await expect(page.getByRole('button', { name: /S\$/ })).toHaveText([
    /^Payout15 Jan · Business loan/,
  ]);
});

test('transactions load more pages as they scroll', async ({
  app,
  borrower,
  page,
}) => {
  await borrower.createLoan({
    payments: Array(70).fill({
      amount: 25_00,
      method: 'cash',
      paidAt: '2027-02-01T10:00:00+08:00',
    }),
  });
  await app.signIn(borrower.email);
  await app.pressButtons(/^Transactions/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getText(/^Payout$/).count()).toBe(1);
  }).toPass({ intervals: [200] });
});
