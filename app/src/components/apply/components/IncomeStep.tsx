import type { CompleteProfile } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IncomeFields, ProfileForm, ProfileSubmitButton } from '../../profile';
import { Text } from '../../ui';
import { useDraft } from '../hooks/useDraft';
import { StepScreen } from './StepScreen';

interface IncomeStepProps {
  profile: CompleteProfile;
}

export function IncomeStep({ profile }: IncomeStepProps): JSX.Element {
  const { t } = useTranslation();
  const { updateDraft } = useDraft();
  return (
    <ProfileForm profile={profile}>
      <StepScreen
        step="income"
        footer={
          <ProfileSubmitButton
            label={t('common.continue')}
            onSaved={() => updateDraft({ step: 'photos' })}
          />
        }
      >
        <Text color="secondary">{t('apply.incomeIntro')}</Text>
        <IncomeFields />
      </StepScreen>
    </ProfileForm>
  );
}
