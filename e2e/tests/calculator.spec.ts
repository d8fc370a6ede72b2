import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.pressButtons('Try the calculator');
});

for (const typedRate of ['40%', '48.5%']) {
  test(`${typedRate} typed key by key is clamped and named`, async ({
    app,
  }) => {
    await app.fillFields({ Rate: '' });
    await app.expectText('Enter 0 to 36');
    await app.getField('Rate').pressSequentially(typedRate);
    await expect(app.getField('Rate')).toHaveValue('36');
    await app.expectText(`${typedRate} is above the cap`);
  });
}

test('a two-week payday loan is one payment', async ({ app }) => {
  await app.selectTab('Payday');
  await app.selectTab('Weeks');
  await app.fillFields({ Amount: '1000', Tenure: '2' });
  await expect(app.getFigure('One payment')).toContainText('S$1,013.81');
});

test('a 120-month schedule pages to its last instalment', async ({ app }) => {
  await app.selectTab('Business');
  await app.fillFields({ Amount: '500', Tenure: '120', Rate: '36' });
  await app.pressButtons(/^Schedule/, ...Array(4).fill('Later months'));
  await app.expectText('Month 120', 'S$20.26');
});
