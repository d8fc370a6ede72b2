import { NativeModules } from 'react-native';
import { tokenStore } from '../../src/services/native/keychain';

const { RNKeychainManager } = NativeModules;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('an empty keychain has no tokens', async () => {
  expect(await tokenStore.readTokens()).toBeNull();
});

test('written tokens are read back', async () => {
  await tokenStore.writeTokens(TOKENS);
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('deleted tokens are gone', async () => {
  await tokenStore.writeTokens(TOKENS);
  await tokenStore.deleteTokens();
  expect(await tokenStore.readTokens()).toBeNull();
});

test('tokens are stored for this device only', async () => {
  await tokenStore.writeTokens(TOKENS);
  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a write that the keychain refuses rejects', async () => {
  RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(tokenStore.writeTokens(TOKENS)).rejects.toThrow(
    'Keychain write failed'
  );
});
