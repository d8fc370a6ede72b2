// The `/min` metadata accepts numbers that do not exist.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/**
 * Returns a mobile number in E.164, or undefined if `input` is not one. A
 * number without a country code is read as Singaporean.
 */
export function parseMobileNumber(input: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(
    input.normalize('NFKC').trim(),
    { defaultCountry: 'SG', extract: false }
  );
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

/** `+6591234567` → `+65 9123 4567` */
export function formatMobileNumber(e164Number: string): string {
  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}
