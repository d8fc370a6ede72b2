import { NativeModules, Platform } from 'react-native';

// jail-monkey reads its native module once, when it is imported.
NativeModules.JailMonkey.isJailBroken = Platform.select({
  ios: true,
  android: () => true,
});
const { createDevice } = require('../../src/services/native/device');

test('a rooted or jailbroken phone is compromised', () => {
  expect(createDevice().isCompromised).toBe(true);
});

test('the version includes the build number', () => {
  expect(createDevice().appVersion).toBe('1.2.3 (45)');
});
