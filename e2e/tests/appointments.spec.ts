import { Borrower } from '../support/Borrower';
import { expect, test } from '../support/fixtures';
import { dropNextReply } from '../support/flows';

async function bookForAnotherBorrower(backend, startAt) {
  await (await new Borrower(backend).register()).bookAppointment(startAt);
}

test('a slot taken during booking is explained, and the slots refresh', async ({
  app,
  backend,
  borrower,
  page,
}) => {
  await app.signIn(borrower.email);
  await app.selectTab('Appointments');
  await app.pressButtons('Book a visit');
  await app.selectOption(/^2:30 pm/);
  await bookForAnotherBorrower(backend, '2027-04-29T14:30:00+08:00');
  await app.pressButtons('Book Thu 29 Apr, 2:30 pm');
  await app.expectText('Someone else just booked that time.');
  await expect(
    page.getByRole('radio', { name: '2:30 pm', exact: true })
  ).toHaveCount(0);
});

test('a booking whose reply is lost shows as booked', async ({
  app,
  borrower,
}) => {
  await app.signIn(borrower.email);
  await app.selectTab('Appointments');
  await app.pressButtons('Book a visit');
  await app.selectOption('3:00 pm');
  await dropNextReply(app, '**/api/appointments');
  await app.pressButtons('Book Thu 29 Apr, 3:00 pm');
  await app.expectText('You can change it until Thu 29 Apr, 1:00 pm.');
});

test.describe('a booked visit', () => {
  test.beforeEach(async ({ app, borrower }) => {
    await borrower.bookAppointment('2027-05-04T14:30:00+08:00');
    await app.signIn(borrower.email);
    await app.selectTab('Appointments');
  });

  test('moves to a day from the date picker', async ({ app }) => {
    await app.pressButtons('Reschedule');
    await app.pickDate('Date', '2027-06-01');
    await app.selectOption('3:00 pm');
    await app.pressButtons(/^Move to/);
    await app.expectText(/^Tue 1 Jun, 3:00 pm$/);
  });

  test('keeps its slot when a reschedule fails', async ({ app, backend }) => {
    await app.pressButtons('Reschedule');
    await app.selectOption('3:00 pm');
    await bookForAnotherBorrower(backend, '2027-05-04T15:00:00+08:00');
    await app.pressButtons(/^Move to/);
    await app.expectText('Someone else just booked that time.');
    await app.pressButtons('Back');
    await app.expectText(/^Tue 4 May, 2:30 pm$/);
  });

  test('moves to Past once cancelled', async ({ app }) => {
    await app.pressButtons('Cancel', 'Cancel the visit');
    await app.expectText('No visits booked');
    await app.selectTab('Past');
    await app.expectText('Cancelled');
  });

  test("shows the server's refusal when the phone's clock is behind", async ({
    app,
    system,
  }) => {
    system.serverClock.offsetMs =
      Date.parse('2027-05-04T13:30:00+08:00') - Date.now();
    await app.pressButtons('Cancel', 'Cancel the visit');
    await app.expectText(
      'up to 2 hours before it starts. Please call us on +65 6000 0000.'
    );
  });
});
