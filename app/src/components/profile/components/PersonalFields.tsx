import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  getBirthDateRange,
} from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks';
import { DateField, FormTextField, useFormField } from '../../ui';
import { applyPhoneMask } from '../utils/masks';
import { IdFields } from './IdFields';

export function PersonalFields(): JSX.Element {
  const { t } = useTranslation();
  const birthDates = getBirthDateRange(useToday());
  const dob = useFormField('dob');
  return (
    <>
      <FormTextField
        name="fullName"
        label={t('profile.fullName')}
        limits={t('profile.fullNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <IdFields />
      <DateField
        label={t('profile.dob')}
        value={dob.value}
        error={dob.error}
        minDate={birthDates.min}
        maxDate={birthDates.max}
        onChange={dob.onChange}
      />
      <FormTextField
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        formatText={applyPhoneMask}
      />
      <FormTextField
        name="address"
        label={t('profile.address')}
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
      />
    </>
  );
}
