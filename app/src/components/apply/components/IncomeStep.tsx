import type { CompleteProfile } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IncomeFields,
  ProfileForm,
  ProfileSubmitButton,
  type ProfileValues,
} from '../../profile';
import { Text } from '../../ui';
import { useDraft } from '../hooks/useDraft';
import { FormChangeListener } from './FormChangeListener';
import { StepScreen } from './StepScreen';

interface IncomeStepProps {
  profile: CompleteProfile;
}

export function IncomeStep({ profile }: IncomeStepProps): JSX.Element {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft();
  return (
    <ProfileForm profile={profile} unsavedValues={draft?.incomeEdits}>
      <FormChangeListener<ProfileValues>
        onChange={({ employment, monthlyIncome }) =>
          updateDraft({ incomeEdits: { employment, monthlyIncome } })
        }
      />
      <StepScreen
        step="income"
        footer={
          <ProfileSubmitButton
            label={t('common.continue')}
            onSaved={() =>
              updateDraft({ step: 'photos', incomeEdits: undefined })
            }
          />
        }
      >
        <Text color="secondary">{t('apply.incomeIntro')}</Text>
        <IncomeFields />
      </StepScreen>
    </ProfileForm>
  );
}
