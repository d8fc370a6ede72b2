import { randomInt } from 'node:crypto';

// Without the look-alikes 0 O Q, 1 I L, 5 S, 8 B, G and Z.
const ALPHABET = '234679ACDEFHJKMNPRTUVWXY';
const REFERENCE_LENGTH = 10;

export function generateReference(): string {
  return Array.from({ length: REFERENCE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length))
  ).join('');
}

/** Undoes what a payer or a bank statement does to a reference. */
export function normalizeReference(input: string): string {
  return input.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
}
