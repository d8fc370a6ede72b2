import { createEmail } from './Borrower';
import { START_TIME, expect } from './fixtures';

/** From the Pay screen, with an option chosen. */
export async function startTransfer(app) {
  await app.pressButtons(/^Review S\$/, 'Confirm and get the code');
}

/** From the Pay screen, with an option chosen. */
export async function startWalletPayment(app, sheetChoice = 'Approve') {
  await app.selectTab('Google Pay');
  await app.pressButtons(/^Review S\$/, 'Pay with Google Pay');
  await app.page
    .locator('dialog')
    .getByRole('button', { name: sheetChoice })
    .click();
}

export async function enterCustomAmount(app, text) {
  await app.selectOption('Custom amount');
  await app.fillFields({ 'Amount to pay': text });
}

export async function fillProfile(app) {
  await app.fillFields({
    'Full name': 'Sample',
    'ID number': 's1234567d',
    'Mobile number': '+65 9123 4567',
    'Address': '1 Example Road',
    'Monthly income': 'S$ 4,200',
  });
  await app.pickDate('Date of birth', '1990-04-01');
  await app.selectOption('Employed');
}

/** From the application's first step to its photos step. */
export async function fillLoanAndIncome(app, loanType = 'Personal') {
  await app.selectTab(loanType);
  await app.fillFields({
    'Amount': '5000',
    'Tenure': '12',
    'What is the loan for?': 'Home repairs',
  });
  await app.pressButtons('Continue');
  await app.expectText('Work and income');
  await app.pressButtons('Continue');
  await app.expectText('Your documents');
}

export async function takeIdPhotos(app) {
  for (const document of ['ID front', 'ID back']) {
    await app.pressButtons(`Camera: ${document}`);
    await expect(app.getButton(`Retake: ${document}`)).toBeVisible();
  }
}

/** From Home with no loans to the application's review step. */
export async function prepareApplication(app, loanType) {
  await app.pressButtons('Apply');
  await fillLoanAndIncome(app, loanType);
  await takeIdPhotos(app);
  await app.pressButtons('Continue');
}

/** The cache is written at most once a second. */
export async function waitForStoredCache(app, ...texts) {
  for (const text of texts) {
    await expect
      .poll(() =>
        app.page.evaluate(() => localStorage.getItem('queryCache') ?? '')
      )
      .toContain(text);
  }
}

/** The next request to `urlPattern` reaches the server, but its reply is lost. */
export async function dropNextReply(app, urlPattern) {
  await app.page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
}

export async function signInWithSample(app, seedBorrower) {
  const email = createEmail();
  await seedBorrower(app.backend, email, START_TIME.slice(0, 10));
  await app.signIn(email);
}
