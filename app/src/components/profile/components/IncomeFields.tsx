import { EMPLOYMENT_STATUSES, type Employment } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, MoneyField, RadioGroup, useFormField } from '../../ui';

export function IncomeFields(): JSX.Element {
  const { t } = useTranslation();
  const employment = useFormField<Employment>('employment');
  const monthlyIncome = useFormField('monthlyIncome');
  return (
    <>
      <FieldFrame label={t('profile.employment')} error={employment.error}>
        <RadioGroup
          label={t('profile.employment')}
          options={EMPLOYMENT_STATUSES}
          getOptionLabel={(option) => t(`profile.employments.${option}`)}
          value={employment.value}
          onChange={employment.onChange}
        />
      </FieldFrame>
      <MoneyField {...monthlyIncome} label={t('profile.monthlyIncome')} />
    </>
  );
}
