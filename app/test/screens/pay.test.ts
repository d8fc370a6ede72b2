import { buildSampleLoans } from '@lunas/dev/inMemory';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  TODAY,
  expectText,
  fillField,
  pressButtons,
  renderApp,
  selectChoice,
} from '../support/renderApp';
import { createTestServices } from '../support/services';

let services;

beforeEach(() => {
  services = createTestServices();
  services.api.ledger.addLoan(buildSampleLoans(TODAY).healthy);
});

async function settleByWallet() {
  await pressButtons('Pay');
  await selectChoice('radio', /Full settlement/);
  await selectChoice('tab', 'Apple Pay');
  await pressButtons(/^Review/, 'Pay with Apple Pay');
}

test('the next instalment is paid in three taps from Home', async () => {
  await renderApp(services);
  await pressButtons('Pay', 'Review S$470.73', 'Confirm and get the code');
  await expectText('Payment succeeded');
});

test.each([
  ['1,000.50', 'Review S$1,000.50'],
  ['.', 'Enter an amount, like 250.50.'],
  ['0.999', 'Use at most 2 decimals, like 250.50.'],
  ['1.005', 'Use at most 2 decimals, like 250.50.'],
  ['0.99', 'The least you can pay is S$1.00.'],
  ['9,095.61', /The most you can pay is S\$9,095.60/],
])('the custom amount %j shows %s', async (text, expected) => {
  await renderApp(services);
  await pressButtons('Pay');
  await selectChoice('radio', 'Custom amount');
  await fillField('Amount to pay', text);
  await expectText(expected);
});

test('a failed payment says so', async () => {
  services.api.paymentOutcome = 'failed';
  await renderApp(services);
  await settleByWallet();
  await expectText('Payment failed');
});

test('settling removes every reminder', async () => {
  await renderApp(services);
  await settleByWallet();
  await waitFor(() =>
    expect(services.notifications.replaceReminders).toHaveBeenLastCalledWith([])
  );
});

test('settling shows no confetti with reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderApp(services);
  await settleByWallet();
  await expectText('Paid in full');
  expect(
    screen.queryByTestId('confetti', { includeHiddenElements: true })
  ).toBeNull();
});

test('shared transfer details hold the amount, the deadline and the reference', async () => {
  await renderApp(services);
  await pressButtons('Pay', /^Review/, 'Confirm and get the code', 'Share');
  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/S\$470.73.*30 Apr 2027.*\nReference: REF\d+/)
    )
  );
});

test('a rooted phone offers other ways to pay and no payment', async () => {
  services.device.isCompromised = true;
  await renderApp(services);
  await pressButtons('Pay');
  await expectText('Other ways to pay');
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});
