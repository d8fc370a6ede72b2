import { expect } from '@playwright/test';

/** Operates the app as a borrower does: by visible text, roles and labels. */
export class AppDriver {
  constructor(page, backend, url) {
    this.page = page;
    this.backend = backend;
    this.url = url;
  }

  /** Also stands for a restart: only what is stored survives it. */
  async launch() {
    await this.page.goto(this.url);
  }

  /** Sets the stand-in phone's switches, as the dev panel does. */
  async setDevice(switches) {
    await this.page.evaluate((changes) => {
      const stored = JSON.parse(localStorage.getItem('device'));
      localStorage.setItem(
        'device',
        JSON.stringify({ version: 0, state: { ...stored?.state, ...changes } })
      );
      dispatchEvent(new StorageEvent('storage', { key: 'device' }));
    }, switches);
  }

  async sendDeviceEvent(event) {
    await this.page.evaluate(
      (data) => new BroadcastChannel('device').postMessage(data),
      event
    );
  }

  async returnToForeground() {
    await this.sendDeviceEvent({ type: 'foreground' });
  }

  listReminders() {
    return this.page.evaluate(
      () => JSON.parse(localStorage.getItem('device')).state.reminders
    );
  }

  /** Text on the screen in front; covered screens stay in the page, hidden. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** A string must be the whole name. The last match wins, which is a sheet's if one is open. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** The row of a card that has `label` on its left and a figure on its right. */
  getFigure(label) {
    return this.getText(new RegExp(`^${label}$`))
      .last()
      .locator('..');
  }

  async expectText(...texts) {
    for (const text of texts) {
      await expect(this.getText(text).first()).toBeVisible();
    }
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async selectTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', { name }).first().click();
  }

  async fillFields(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.getField(label).fill(value);
    }
  }

  async pickDate(label, date) {
    await this.pressButtons(new RegExp(`^${label},`));
    await this.page.locator('input[type=date]').fill(date);
    await this.pressButtons('Done');
  }

  async downloadFile(buttonName) {
    const download = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    return download;
  }

  async requestCode(email) {
    await this.fillFields({ 'E-mail address': email });
    await this.pressButtons('Send me a code');
    return this.backend.inbox.waitForCode(email);
  }

  async signIn(email) {
    await this.fillFields({ '6-digit code': await this.requestCode(email) });
    await this.expectText(/^(Hello|Profile setup|Your loan)/);
  }

  async openLoan(name = / loan S\$[\d,.]+ on /) {
    await this.selectTab('Loans');
    await this.pressButtons(name);
  }
}
