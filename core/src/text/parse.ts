import type { BasisPoints, Cents } from '../units/money';

type ParseError = 'required' | 'not_a_number' | 'too_many_decimals';

export type ParseResult<Value> =
  | { value: Value; error?: undefined }
  | { value?: undefined; error: ParseError };

const GROUPED_DIGITS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
// The decimal keypad offers only a comma on phones set to some regions.
const DECIMAL_COMMA = /^\d*,\d{0,2}$/;
const PLAIN_DECIMAL = /^(\d{0,12})(?:\.(\d*))?$/;

function removeSeparators(text: string): string {
  if (GROUPED_DIGITS.test(text)) {
    return text.replace(/[, ]/g, '');
  }
  return DECIMAL_COMMA.test(text) ? text.replace(',', '.') : text;
}

/** Parses a typed decimal into whole hundredths, without floating point. */
function parseHundredths(input: string, unit: RegExp): ParseResult<number> {
  const text = input.normalize('NFKC').trim().replace(unit, '').trim();
  if (text === '') {
    return { error: 'required' };
  }
  const [, whole = '', fraction = ''] =
    PLAIN_DECIMAL.exec(removeSeparators(text)) ?? [];
  if (whole === '' && fraction === '') {
    return { error: 'not_a_number' };
  }
  if (fraction.length > 2) {
    return { error: 'too_many_decimals' };
  }
  return { value: Number(whole + fraction.padEnd(2, '0')) };
}

/** Parses an amount as people type it: `S$ 10,000`, `470.73`, `SGD 500`. */
export function parseMoney(input: string): ParseResult<Cents> {
  return parseHundredths(input, /^(sgd|s?\$)|sgd$/i);
}

/** Parses a percentage as people type it: `12`, `17.25%`, `12 % p.a.`. */
export function parseRate(input: string): ParseResult<BasisPoints> {
  return parseHundredths(input, /%( ?p\.?a\.?)?$/i);
}

/** Parses a tenure as people type it: `24`, `24 months`, `2 weeks`. */
export function parseTenure(input: string): ParseResult<number> {
  const result = parseHundredths(input, /(months?|mths?|weeks?|wks?)$/i);
  if (result.error) {
    return result;
  }
  return result.value % 100 === 0
    ? { value: result.value / 100 }
    : { error: 'too_many_decimals' };
}
