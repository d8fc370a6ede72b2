import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Cipher {
  /** Returns the IV, the ciphertext and the authentication tag, concatenated. */
  encrypt(plaintext: Buffer): Buffer;
  decrypt(encrypted: Buffer): Buffer;
  /** Returns base64, for text columns and job payloads. */
  encryptJson(value: unknown): string;
  decryptJson<Value>(encrypted: string): Value;
  /** A keyed hash, so that a dump alone cannot be searched for short inputs. */
  computeHmac(input: string | Buffer): string;
}

function deriveKey(dataKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', dataKey, '', purpose, KEY_BYTES));
}

export function createCipher(dataKey: Buffer): Cipher {
  const encryptionKey = deriveKey(dataKey, 'encryption');
  const hmacKey = deriveKey(dataKey, 'hmac');

  function encrypt(plaintext: Buffer): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    return Buffer.concat([
      iv,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  function decrypt(encrypted: Buffer): Buffer {
    const iv = encrypted.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, iv, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(encrypted.subarray(-TAG_BYTES));
    const ciphertext = encrypted.subarray(IV_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
  }

  return {
    encrypt,
    decrypt,
    encryptJson: (value) =>
      encrypt(Buffer.from(JSON.stringify(value))).toString('base64'),
    decryptJson: (encrypted) =>
      JSON.parse(decrypt(Buffer.from(encrypted, 'base64')).toString()),
    computeHmac: (input) =>
      createHmac('sha256', hmacKey).update(input).digest('base64url'),
  };
}
