import type { ProfileInput } from '../contract/profile';
import { addCalendarMonths, type IsoDate } from '../units/dates';
import type { Cents } from '../units/money';
import { validateIdNumber, type IdNumberError } from './identity';
import { parseMobileNumber } from './phone';

export const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const MAX_MONTHLY_INCOME: Cents = 10_000_000_00;

type ProfileError =
  | IdNumberError
  | 'required'
  | 'under_minimum_age'
  | 'implausible_birth_date'
  | 'invalid_mobile_number'
  | 'income_out_of_range';

export type ProfileErrors = Partial<Record<keyof ProfileInput, ProfileError>>;

export function getBirthDateRange(today: IsoDate): {
  min: IsoDate;
  max: IsoDate;
} {
  return {
    min: addCalendarMonths(today, -12 * MAX_AGE_YEARS),
    max: addCalendarMonths(today, -12 * MIN_AGE_YEARS),
  };
}

function validateBirthDate(
  dob: IsoDate,
  today: IsoDate
): ProfileError | undefined {
  const { min, max } = getBirthDateRange(today);
  if (dob < min) {
    return 'implausible_birth_date';
  }
  return dob > max ? 'under_minimum_age' : undefined;
}

function validateMobileNumber(phone: string): ProfileError | undefined {
  return parseMobileNumber(phone) ? undefined : 'invalid_mobile_number';
}

function validateIncome(income: Cents): ProfileError | undefined {
  return income < 0 || income > MAX_MONTHLY_INCOME
    ? 'income_out_of_range'
    : undefined;
}

/** The rules that the form and the server share. Has a key only for a field in error. */
export function validateProfile(
  input: Partial<ProfileInput>,
  today: IsoDate
): ProfileErrors {
  const {
    fullName,
    idType,
    idNumber,
    dob,
    phone,
    address,
    employment,
    monthlyIncome,
  } = input;
  const errors: ProfileErrors = {
    fullName: fullName?.trim() ? undefined : 'required',
    idNumber:
      idType && idNumber ? validateIdNumber(idType, idNumber) : 'required',
    dob: dob ? validateBirthDate(dob, today) : 'required',
    phone: phone ? validateMobileNumber(phone) : 'required',
    address: address?.trim() ? undefined : 'required',
    employment: employment ? undefined : 'required',
    monthlyIncome:
      monthlyIncome === undefined ? 'required' : validateIncome(monthlyIncome),
  };
  return Object.fromEntries(
    Object.entries(errors).filter(([, error]) => error)
  );
}
