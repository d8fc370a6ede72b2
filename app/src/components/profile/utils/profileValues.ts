import {
  MIN_AGE_YEARS,
  formatCompactAmount,
  formatMobileNumber,
  parseMoney,
  profileInputSchema,
  validateProfile,
  type IsoDate,
  type Profile,
  type ProfileInput,
} from '@lunas/core';
import { t } from '../../../locales/i18n';

export const PROFILE_FIELDS = profileInputSchema.keyof().options;

type ProfileField = keyof ProfileInput;

export interface ProfileValues extends Partial<
  Omit<ProfileInput, 'monthlyIncome'>
> {
  idType: ProfileInput['idType'];
  monthlyIncome: string;
}

export type FieldMessages = Partial<Record<ProfileField, string>>;

export function toProfileValues(profile: Profile): ProfileValues {
  if (!profile.complete) {
    return { idType: 'NRIC', monthlyIncome: '' };
  }
  return {
    ...profile,
    phone: formatMobileNumber(profile.phone),
    monthlyIncome: formatCompactAmount(profile.monthlyIncome),
  };
}

export function toProfileInput(values: ProfileValues): Partial<ProfileInput> {
  return { ...values, monthlyIncome: parseMoney(values.monthlyIncome).value };
}

function describeReason(
  field: ProfileField,
  reason: string,
  { idType }: ProfileValues
): string {
  switch (reason) {
    case 'required':
      return t(`profile.required.${field}`);
    case 'invalid_id_format':
      return t(`profile.idFormat.${idType}`);
    default:
      return t(`profile.errors.${reason}`, {
        minAge: MIN_AGE_YEARS,
        defaultValue: t('errors.invalidField'),
      });
  }
}

/** Turns the reasons from `validateProfile`, or from the server's 422, into messages. */
export function describeFieldErrors(
  reasons: FieldMessages,
  values: ProfileValues
): FieldMessages {
  const messages: FieldMessages = {};
  for (const field of PROFILE_FIELDS) {
    const reason = reasons[field];
    if (reason) {
      messages[field] = describeReason(field, reason, values);
    }
  }
  return messages;
}

export function validateProfileValues(
  values: ProfileValues,
  today: IsoDate
): FieldMessages {
  return describeFieldErrors(
    validateProfile(toProfileInput(values), today),
    values
  );
}
