import 'react-native-get-random-values';
import { fromByteArray } from 'base64-js';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../Services';
import { createPrivateDirectory, getDocumentPath } from './fileSystem';
import { readSecret, tokenStore, writeSecret } from './keychain';

/** Installed by react-native-get-random-values, on the system's CSPRNG. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const STORE_ID = 'lunas';
const MMKV_DEFAULT_DIRECTORY = getDocumentPath('mmkv');

/** 32 characters in base64, which is the longest key that MMKV accepts. */
const KEY_BYTE_COUNT = 24;

/** Discards what an earlier installation left, and returns a new encryption key. */
async function resetStorage(): Promise<string> {
  deleteMMKV(STORE_ID);
  // iOS keeps keychain items when the app is deleted.
  await tokenStore.deleteTokens();

  const keyBytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const encryptionKey = fromByteArray(keyBytes);
  await writeSecret('storageKey', encryptionKey);
  return encryptionKey;
}

/** Rejects, and deletes nothing, when the keychain cannot be read. */
export async function openStorage(): Promise<KeyValueStorage> {
  await createPrivateDirectory(MMKV_DEFAULT_DIRECTORY);

  const savedKey = existsMMKV(STORE_ID) ? await readSecret('storageKey') : null;
  const store = createMMKV({
    id: STORE_ID,
    encryptionKey: savedKey ?? (await resetStorage()),
    encryptionType: 'AES-256',
  });

  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => {
      store.remove(key);
    },
  };
}
