import { NativeModules } from 'react-native';
import { readSecret, tokenStore } from '../../src/services/native/keychain';
import { openStorage } from '../../src/services/native/storage';
import { resetStores, stores } from './fakes/mmkv';

const { ReactNativeFs, RNKeychainManager } = NativeModules;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function saveSignedInState() {
  const storage = await openStorage();
  storage.setItem('loans', 'cached');
  await tokenStore.writeTokens(TOKENS);
}

test('a removed item reads as null', async () => {
  const storage = await openStorage();
  storage.setItem('loans', 'cached');
  storage.removeItem('loans');
  expect(storage.getItem('loans')).toBeNull();
});

test('the store is encrypted under a 32-byte key from the keychain', async () => {
  await openStorage();
  const encryptionKey = await readSecret('storageKey');
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect(stores.get('lunas')).toMatchObject({
    encryptionKey,
    encryptionType: 'AES-256',
  });
});

test('the store is excluded from backups', async () => {
  await openStorage();
  expect(ReactNativeFs.directories.get('/documents/mmkv')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('items and tokens survive a restart', async () => {
  await saveSignedInState();
  const storage = await openStorage();
  expect(storage.getItem('loans')).toBe('cached');
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('a reinstallation discards the secrets left in the keychain', async () => {
  await saveSignedInState();
  const previousKey = await readSecret('storageKey');
  resetStores();

  await openStorage();

  expect(await tokenStore.readTokens()).toBeNull();
  expect(await readSecret('storageKey')).not.toBe(previousKey);
});

test('a store whose key is missing starts empty', async () => {
  await saveSignedInState();
  await RNKeychainManager.resetGenericPasswordForOptions({
    service: 'sg.lunas.app.storageKey',
  });
  const storage = await openStorage();
  expect(storage.getItem('loans')).toBeNull();
});

test('a keychain read error deletes nothing', async () => {
  await saveSignedInState();
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('User interaction is not allowed.')
  );

  await expect(openStorage()).rejects.toThrow('not allowed');

  const storage = await openStorage();
  expect(storage.getItem('loans')).toBe('cached');
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});
