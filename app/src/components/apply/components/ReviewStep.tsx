import {
  estimateLoan,
  getDefaultRate,
  listMissingDocuments,
  type CompleteProfile,
} from '@lunas/core';
import type { JSX } from 'react';
import { useOfflineReason } from '../../../hooks';
import { t } from '../../../locales/i18n';
import type { Draft } from '../../../stores/draftStore';
import type { LoanRequest } from '../../calculator';
import { CostRows, WeeksNotice } from '../../schedule';
import {
  Button,
  Card,
  ErrorNotice,
  ProgressBar,
  Section,
  Text,
} from '../../ui';
import { useDraftSubmission } from '../hooks/useDraftSubmission';
import { listDraftPhotos } from '../utils/submitDraft';
import { DraftSummary } from './DraftSummary';
import { StepScreen } from './StepScreen';

interface ReviewStepProps {
  draft: Draft;
  request: LoanRequest;
  profile: CompleteProfile;
}

function describeMissingDocuments(draft: Draft): string | undefined {
  const providedKinds = listDraftPhotos(draft).map(({ kind }) => kind);
  const documents = listMissingDocuments(
    draft.values.loanType,
    providedKinds
  ).map((kind) => t(`apply.document.${kind}`));
  return documents.length > 0
    ? t('apply.review.missing', { documents: documents.join(', ') })
    : undefined;
}

export function ReviewStep({
  draft,
  request,
  profile,
}: ReviewStepProps): JSX.Element {
  const { submit, isSubmitting, progress, error } = useDraftSubmission(
    draft,
    request
  );
  const offlineReason = useOfflineReason('submit');
  const rate = getDefaultRate(request.loanType);
  const progressLabel = t('apply.review.uploading', { ...progress });

  return (
    <StepScreen
      step="review"
      isLocked={isSubmitting}
      footer={
        <>
          <ErrorNotice error={error} />
          {error && (
            <Text variant="small" color="secondary" isCentered>
              {t('apply.review.failed')}
            </Text>
          )}
          {progress && (
            <Text variant="small" color="secondary" isCentered>
              {progressLabel}
            </Text>
          )}
          {progress && (
            <ProgressBar label={progressLabel} percent={progress.percent} />
          )}
          <Button
            label={t('apply.review.submit')}
            isBusy={isSubmitting}
            disabledReason={describeMissingDocuments(draft) ?? offlineReason}
            onPress={submit}
          />
        </>
      }
    >
      <DraftSummary
        draft={draft}
        request={request}
        profile={profile}
        isEditable={!isSubmitting}
      />
      <Section title={t('apply.review.estimate')}>
        <Card>
          <CostRows
            estimate={estimateLoan({
              ...request,
              principal: request.amount,
              annualRate: rate,
            })}
          />
        </Card>
        <Text variant="small" color="muted">
          {t('apply.review.estimateNote', { rate })}
        </Text>
      </Section>
      <WeeksNotice terms={request} />
    </StepScreen>
  );
}
