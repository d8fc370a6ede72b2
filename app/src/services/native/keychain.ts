import type { Tokens } from '@lunas/core';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../Services';

type SecretName = 'tokens' | 'storageKey';

function getServiceId(name: SecretName): string {
  return `sg.lunas.app.${name}`;
}

export async function readSecret(name: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({ service: getServiceId(name) });
  return credentials ? credentials.password : null;
}

export async function writeSecret(
  name: SecretName,
  value: string
): Promise<void> {
  const result = await setGenericPassword(name, value, {
    service: getServiceId(name),
    // A token refresh can finish after the screen locks, and must still be saved.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Keychain write failed for name=${name}`);
  }
}

export const tokenStore: TokenStore = {
  async readTokens() {
    const json = await readSecret('tokens');
    return json === null ? null : (JSON.parse(json) as Tokens);
  },

  writeTokens(tokens) {
    return writeSecret('tokens', JSON.stringify(tokens));
  },

  async deleteTokens() {
    await resetGenericPassword({ service: getServiceId('tokens') });
  },
};
