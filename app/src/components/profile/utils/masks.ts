import type { IdType } from '@lunas/core';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';

function repeatPattern(pattern: RegExp, count: number): MaskArray {
  return Array<RegExp>(count).fill(pattern);
}

const NRIC_MASK: MaskArray = [/[A-Z]/, ...repeatPattern(/\d/, 7), /[A-Z]/];
const PASSPORT_MASK = repeatPattern(/[A-Z\d]/, 20);
const LOCAL_PHONE_MASK: MaskArray = [
  ...repeatPattern(/\d/, 4),
  ' ',
  ...repeatPattern(/\d/, 4),
];
const PREFIXED_PHONE_MASK: MaskArray = [
  '+',
  '6',
  '5',
  ' ',
  ...LOCAL_PHONE_MASK,
];

export function applyIdMask(text: string, idType: IdType): string {
  return formatWithMask({
    text: text.toUpperCase(),
    mask: idType === 'PASSPORT' ? PASSPORT_MASK : NRIC_MASK,
  }).masked;
}

/** Groups a Singapore number. Any other text stays as typed, so no digit is cut off. */
export function applyPhoneMask(text: string): string {
  const compactText = text.replace(/[\s()-]/g, '');
  if (!/^(\+65)?\d{0,8}$/.test(compactText)) {
    return text;
  }
  return formatWithMask({
    text: compactText,
    mask: compactText.startsWith('+') ? PREFIXED_PHONE_MASK : LOCAL_PHONE_MASK,
  }).masked;
}
