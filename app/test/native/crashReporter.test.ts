import { addBreadcrumb, close, flush } from '@sentry/react-native';
import { AxiosError } from 'axios';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { NativeModules } from 'react-native';
import { startCrashReporter } from '../../src/services/native/crashReporter';

const { RNSentry } = NativeModules;
const DSN = 'https://key@sentry.example/1';

const SECRETS = {
  idNumber: 'S0000000J',
  passportNumber: 'K1234567',
  monthlyIncome: '4321.55',
  email: 'borrower@example.com',
  photoUri: 'file:///documents/application-draft/front.jpg',
  photoData: '/9j/4AAQSkZJRgABAQAAAQABAAD',
  accessToken: 'Zk3v-Qp9_xW2mN8bT5yH1cL7dR4sJ6uE0aG-oIfKqVw',
  tokenWithoutDigits: 'ZkAv-QpB_xWCmNDbTEyHFcLGdRHsJIuEJaG-oIfKqVw',
};
const FULL_NAME = 'Test Borrower';
const REQUEST_BODY = JSON.stringify({ fullName: FULL_NAME, ...SECRETS });

// Sentry calls the previous handler after its own, and the default one rethrows.
global.ErrorUtils.setGlobalHandler(jest.fn());

// A debug build sends each stack to Metro for symbolication.
beforeAll(() => {
  global.__DEV__ = false;
});

afterEach(() => close());

/** Resolves once the native SDK has started. */
async function startReporter(dsn) {
  const reporter = startCrashReporter(dsn);
  await flushPromises();
  return reporter;
}

/** Returns the events that reached the native SDK, which uploads them. */
async function readSentEvents() {
  await flush();
  return RNSentry.captureEnvelope.mock.calls.map(([base64]) => {
    const [, , payload] = Buffer.from(base64, 'base64').toString().split('\n');
    return JSON.parse(payload);
  });
}

async function reportAndRead(error) {
  const reporter = await startReporter(DSN);
  reporter.reportError(error);
  const events = await readSentEvents();
  expect(events).toHaveLength(1);
  return events[0];
}

function findSecrets(value) {
  const json = JSON.stringify(value);
  return [FULL_NAME, ...Object.values(SECRETS)].filter((secret) =>
    json.includes(secret)
  );
}

test('an event keeps the error type, message and stack', async () => {
  const event = await reportAndRead(
    new TypeError("Cannot read property 'total' of undefined")
  );
  const [exception] = event.exception.values;
  expect(exception).toMatchObject({
    type: 'TypeError',
    value: "Cannot read property 'total' of undefined",
  });
  expect(exception.stacktrace.frames).not.toHaveLength(0);
});

test('an event names the app version', async () => {
  const event = await reportAndRead(new Error('Failed'));
  expect(event).toMatchObject({ release: 'sg.lunas.app@1.2.3+45', dist: '45' });
});

test('an unhandled error is reported', async () => {
  await startReporter(DSN);
  await global.ErrorUtils.getGlobalHandler()(new RangeError('Unhandled'), true);
  expect(await readSentEvents()).toMatchObject([
    { level: 'fatal', exception: { values: [{ type: 'RangeError' }] } },
  ]);
});

describe('no personal data or token is sent', () => {
  test.each(Object.entries(SECRETS))(
    'from a message that holds %s',
    async (_name, secret) => {
      const event = await reportAndRead(new Error(`Rejected ${secret} here`));
      expect(event.exception.values[0].value).toBe('Rejected [redacted] here');
      expect(findSecrets(event)).toEqual([]);
    }
  );

  test.each([
    ['a request body in a message', new Error(`Cannot send ${REQUEST_BODY}`)],
    [
      'a multi-line message',
      new Error(`Cannot read\n${SECRETS.photoUri}\n${SECRETS.email}`),
    ],
    [
      "an error's cause",
      new Error('Failed', { cause: new Error(REQUEST_BODY) }),
    ],
    ['a thrown object', { ...SECRETS }],
    ['a thrown string', REQUEST_BODY],
    [
      'an axios error',
      new AxiosError('Network Error', 'ERR_NETWORK', {
        data: REQUEST_BODY,
        headers: { Authorization: `Bearer ${SECRETS.accessToken}` },
      }),
    ],
  ])('from %s', async (_name, error) => {
    expect(findSecrets(await reportAndRead(error))).toEqual([]);
  });

  test('from the native scope', async () => {
    RNSentry.fetchNativeDeviceContexts.mockResolvedValue({
      user: { email: SECRETS.email },
      extra: SECRETS,
      breadcrumbs: [{ message: REQUEST_BODY }],
      contexts: { device: { name: FULL_NAME, model: 'Pixel' } },
    });
    const event = await reportAndRead(new Error('Failed'));
    expect(event.contexts.device).toEqual({ model: 'Pixel' });
    expect(findSecrets(event)).toEqual([]);
  });

  test('in a breadcrumb, because neither SDK records any', async () => {
    await startReporter(DSN);
    addBreadcrumb({ category: 'console', message: REQUEST_BODY });
    await flush();
    expect(RNSentry.addBreadcrumb).not.toHaveBeenCalled();
    expect(RNSentry.initNativeSdk.mock.lastCall[0].maxBreadcrumbs).toBe(0);
  });
});

test('nothing is sent without a DSN', async () => {
  const reporter = await startReporter(undefined);
  reporter.reportError(new Error('Failed'));
  expect(await readSentEvents()).toEqual([]);
});
