import {
  createTemporaryDatabase,
  queryDatabase,
  startBackend,
} from '@lunas/dev/backend';
import { serveBuiltPreview } from '@lunas/dev/preview';
import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { Borrower } from './Borrower';

/** Every test starts on this Thursday morning, on the server and on the phone. */
export const START_TIME = '2027-04-29T10:00:00+08:00';

export const test = baseTest.extend({
  system: [
    // Depends on the browser so that a missing Chromium fails before a database is made.
    async ({ browser: _browser }, use) => {
      const database = await createTemporaryDatabase();
      const serverClock = { offsetMs: 0 };
      const backend = await startBackend({
        databaseUrl: database.url,
        clock: () => new Date(Date.now() + serverClock.offsetMs),
      });
      const preview = await serveBuiltPreview({ apiUrl: backend.url });
      await use({ database, backend, preview, serverClock });
      await preview.close();
      await backend.close();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  async setTime({ system, page }, use) {
    async function setTime(time) {
      system.serverClock.offsetMs = Date.parse(time) - Date.now();
      await page.clock.setSystemTime(time);
    }
    await setTime(START_TIME);
    await use(setTime);
  },

  async backend({ system, setTime: _setTime }, use) {
    // Borrowers are new in each test; slots and the gateway's mode are shared.
    await queryDatabase(system.database.url, 'delete from appointments');
    system.backend.gateway.setMode('approve');
    await use(system.backend);
  },

  /** The app, launched and signed out. An uncaught error in it fails the test. */
  async app({ system, backend, page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = new AppDriver(page, backend, system.preview.url);
    await app.launch();
    await use(app);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A borrower with a complete profile and nothing else. */
  async borrower({ backend }, use) {
    await use(await new Borrower(backend).register());
  },

  /** The standard loan, with its borrower signed in on Home. */
  async loan({ app, borrower }, use) {
    const loan = await borrower.createLoan();
    await app.signIn(borrower.email);
    await app.expectText('Next instalment');
    await use(loan);
  },
});

export { expect };
