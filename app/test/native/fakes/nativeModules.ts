import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { createFileSystemModule } from './fileSystem';

function resolveWith(value) {
  return jest.fn(async () => value);
}

function createKeychainModule() {
  const items = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        items.set(service, { service, username, password });
        return { service };
      }
    ),
    resetGenericPasswordForOptions: async ({ service }) => {
      items.delete(service);
      return true;
    },
  };
}

function createNotifeeModule() {
  const pending = new Map();
  const cancelIds = async (ids) => ids.forEach((id) => pending.delete(id));
  return {
    /** `{ notification, trigger }` by notification id. */
    pending,

    ANDROID_API_LEVEL: 34,
    createChannel: resolveWith(),
    getInitialNotification: resolveWith(null),
    getNotificationSettings: resolveWith({ authorizationStatus: 1 }),
    requestPermission: resolveWith({ authorizationStatus: 1 }),
    getTriggerNotificationIds: async () => [...pending.keys()],
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pending.set(notification.id, { notification, trigger });
    }),
    cancelTriggerNotificationsWithIds: cancelIds, // iOS
    cancelAllNotificationsWithIds: cancelIds, // Android
    cancelAllNotifications: jest.fn(async () => pending.clear()),
  };
}

function createSentryModule() {
  return {
    initNativeSdk: resolveWith(true),
    closeNativeSdk: resolveWith(),
    captureEnvelope: resolveWith(true),
    addBreadcrumb: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    setContext: jest.fn(),
    setTag: jest.fn(),
    fetchModules: resolveWith(null),
    fetchNativeSdkInfo: resolveWith(null),
    fetchNativeDeviceContexts: resolveWith({}),
    fetchNativeRelease: resolveWith({
      id: 'sg.lunas.app',
      version: '1.2.3',
      build: '45',
    }),
  };
}

/** `react-native-config` keeps a reference to this object. */
const settings = {};

function createModules() {
  Object.assign(settings, {
    API_URL: 'https://api.lender.example',
    SENTRY_DSN: 'https://key@sentry.example/1',
    APPLE_PAY_MERCHANT_ID: 'merchant.sg.lunas.app',
    GOOGLE_PAY_GATEWAY: 'acquirer',
    GOOGLE_PAY_GATEWAY_MERCHANT_ID: 'lender-1',
    GOOGLE_PAY_ENVIRONMENT: 'PRODUCTION',
  });

  return {
    ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    ImageResizer: { createResizedImage: jest.fn() },
    // A constant on iOS, and a method on Android.
    JailMonkey: {
      isJailBroken: Platform.select({ ios: false, android: () => false }),
    },
    NotifeeApiModule: createNotifeeModule(),
    Payments: {
      hasEnrolledInstrument: resolveWith(true),
      show: jest.fn(),
      complete: resolveWith(),
    },
    ReactNativeFs: createFileSystemModule(),
    RNCClipboard: { setString: jest.fn() },
    RNCConfigModule: { getConfig: () => ({ config: settings }) },
    RNCDatePicker: { open: jest.fn(), dismiss: resolveWith(true) },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNCNetInfo: {
      configure: jest.fn(),
      getCurrentState: resolveWith({ type: 'wifi', isConnected: true }),
    },
    RNDeviceInfo: { appVersion: '1.2.3', buildNumber: '45' },
    RNGetRandomValues: {
      getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: createKeychainModule(),
    RNPermissions: { request: resolveWith('granted') },
    RNSentry: createSentryModule(),
    RNShare: {
      getConstants: () => ({}),
      isBase64File: resolveWith(false),
      open: resolveWith({ success: true, message: '' }),
    },
  };
}

/** Updates each module in place, because its library keeps a reference to it. */
export function resetNativeModules() {
  for (const [name, members] of Object.entries(createModules())) {
    NativeModules[name] ??= { addListener() {}, removeListeners() {} };
    Object.assign(NativeModules[name], members);
  }
}
