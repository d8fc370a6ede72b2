import { formatPlainAmount } from '../text/format';
import type { IsoDate } from '../units/dates';
import type { Cents } from '../units/money';

const MAX_PAYNOW_AMOUNT: Cents = 200_000_00;

const MAX_NAME_LENGTH = 25;
const REFERENCE_PATTERN = /^[A-Za-z0-9]{1,25}$/;
export const UEN_PATTERN = /^[A-Z0-9]{8,13}$/;

export interface PayNowRequest {
  uen: string;
  payeeName: string;
  amount: Cents;
  lastValidDate: IsoDate;
  reference: string;
}

function encodeField(tag: string, value: string): string {
  return tag + String(value.length).padStart(2, '0') + value;
}

/** Field lengths count bytes, so the name is reduced to printable ASCII. */
function toAsciiName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[^ -~]/g, '')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
}

/* eslint-disable no-bitwise -- a CRC is defined on bits */
/** CRC-16 with polynomial 0x1021 and initial value 0xFFFF. */
function computeChecksum(text: string): string {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
/* eslint-enable no-bitwise */

/** Returns the text of a PayNow QR code, or null above PayNow's limit. */
export function buildPayNowPayload({
  uen,
  payeeName,
  amount,
  lastValidDate,
  reference,
}: PayNowRequest): string | null {
  if (
    !UEN_PATTERN.test(uen) ||
    !REFERENCE_PATTERN.test(reference) ||
    amount <= 0
  ) {
    throw new RangeError(
      `Invalid PayNow request: uen=${uen}, reference=${reference}, amount=${amount}`
    );
  }
  if (amount > MAX_PAYNOW_AMOUNT) {
    return null;
  }
  const account = [
    encodeField('00', 'SG.PAYNOW'),
    encodeField('01', '2'), // The proxy is a UEN.
    encodeField('02', uen),
    encodeField('03', '0'), // The payer cannot edit the amount.
    encodeField('04', lastValidDate.replaceAll('-', '')),
  ].join('');
  const body = [
    encodeField('00', '01'), // Format version.
    encodeField('01', '12'), // Single use.
    encodeField('26', account),
    encodeField('52', '0000'), // No merchant category.
    encodeField('53', '702'), // SGD.
    encodeField('54', formatPlainAmount(amount)),
    encodeField('58', 'SG'),
    encodeField('59', toAsciiName(payeeName) || uen),
    encodeField('60', 'Singapore'),
    encodeField('62', encodeField('01', reference)),
    '6304', // The checksum covers its own tag and length.
  ].join('');
  return body + computeChecksum(body);
}
