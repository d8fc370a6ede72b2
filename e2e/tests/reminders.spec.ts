import { expect, test } from '../support/fixtures';
import { startWalletPayment } from '../support/flows';

async function getFirstReminderTime(app) {
  return (await app.listReminders())[0]?.fireAt;
}

test.beforeEach(async ({ app, loan: _loan }) => {
  await app.pressButtons(/^Turn on reminders/);
  await expect
    .poll(() => getFirstReminderTime(app))
    .toBe('2027-05-12T01:00:00.000Z');
});

test('paying an instalment removes its reminders', async ({ app }) => {
  await app.pressButtons('Pay');
  await startWalletPayment(app);
  await expect
    .poll(() => getFirstReminderTime(app))
    .toBe('2027-06-12T01:00:00.000Z');
});

test('a switch turns off its kind of reminder', async ({ app, page }) => {
  await app.selectTab('More');
  await app.pressButtons('Notifications');
  await page
    .getByRole('switch', { name: 'Three days before a due date' })
    .click();
  await expect
    .poll(() => getFirstReminderTime(app))
    .toBe('2027-05-15T01:00:00.000Z');
});

test('pressing a reminder opens its loan', async ({ app }) => {
  const [{ target }] = await app.listReminders();
  await app.sendDeviceEvent({ type: 'reminderPress', target });
  await app.expectText('3 of 24 paid');
});
