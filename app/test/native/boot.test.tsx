import { close } from '@sentry/react-native';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';
import { AppRegistry, NativeModules } from 'react-native';
import Config from 'react-native-config';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const CACHE_WRITE_THROTTLE_MS = 1_000;

const { RNKeychainManager, RNSentry } = NativeModules;
const sendHttpRequest = jest.fn(async () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
});

let registeredName;
let Root;
let sentryOptions;

beforeAll(() => {
  axios.defaults.adapter = sendHttpRequest;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');

  const [name, getComponent] = registerComponent.mock.lastCall;
  registeredName = name;
  Root = getComponent();
  [sentryOptions] = RNSentry.initNativeSdk.mock.lastCall;
  // Keeps Sentry from sending this file's errors to Metro for symbolication.
  return close();
});

// The query cache's throttled write would otherwise outlive the test.
afterAll(() => sleep(CACHE_WRITE_THROTTLE_MS));

function findSignInButton() {
  return screen.findByRole('button', { name: 'Send me a code' });
}

test('index.js registers the component that the native projects start', () => {
  expect(registeredName).toBe('Lunas');
});

test('index.js starts Sentry with the configured DSN', () => {
  expect(sentryOptions.dsn).toBe(Config.SENTRY_DSN);
});

test('a fresh installation starts at sign-in', async () => {
  render(<Root />);
  expect(await findSignInButton()).toBeOnTheScreen();
});

test('requests go to the configured address', async () => {
  render(<Root />);
  const signInButton = await findSignInButton();
  await userEvent.paste(
    screen.getByLabelText(/e-mail/i),
    'borrower@example.com'
  );
  await userEvent.press(signInButton);

  await waitFor(() =>
    expect(sendHttpRequest).toHaveBeenCalledWith(
      expect.objectContaining({ baseURL: Config.API_URL, url: '/auth/request' })
    )
  );
});

test('a keychain failure offers a retry that starts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  RNKeychainManager.setGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('User interaction is not allowed.')
  );
  render(<Root />);

  expect(await screen.findByText('Lunas could not start')).toBeOnTheScreen();
  consoleError.mockRestore();
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findSignInButton()).toBeOnTheScreen();
});
