import {
  listOptionalDocuments,
  listRequiredDocuments,
  type LoanType,
} from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../ui';
import { useDraft } from '../hooks/useDraft';
import { DocumentCard } from './DocumentCard';
import { StepScreen } from './StepScreen';

interface PhotosStepProps {
  loanType: LoanType;
}

export function PhotosStep({ loanType }: PhotosStepProps): JSX.Element {
  const { t } = useTranslation();
  const { updateDraft } = useDraft();
  return (
    <StepScreen
      step="photos"
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => updateDraft({ step: 'review' })}
        />
      }
    >
      <Text color="secondary">{t('apply.photosIntro')}</Text>
      {listRequiredDocuments(loanType).map((kind) => (
        <DocumentCard key={kind} kind={kind} isRequired />
      ))}
      {listOptionalDocuments(loanType).map((kind) => (
        <DocumentCard key={kind} kind={kind} isRequired={false} />
      ))}
    </StepScreen>
  );
}
