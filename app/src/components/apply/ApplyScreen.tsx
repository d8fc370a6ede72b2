import { useEffect, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { parseLoanRequest } from '../calculator';
import { QueryFallback, Screen } from '../ui';
import { IncomeStep } from './components/IncomeStep';
import { LoanStep } from './components/LoanStep';
import { PhotosStep } from './components/PhotosStep';
import { ReviewStep } from './components/ReviewStep';
import { useDraft } from './hooks/useDraft';

export function ApplyScreen({
  route,
  navigation,
}: ScreenProps<'Apply'>): JSX.Element {
  const { t } = useTranslation();
  const { draft, isLoaded, updateDraft } = useDraft();
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  const prefill = route.params?.prefill;
  const purpose = draft?.values.purpose ?? '';
  const isDraftReady = isLoaded && !prefill;

  // The calculator's values go into the draft first, so they survive profile setup.
  useEffect(() => {
    if (isLoaded && prefill) {
      updateDraft({ step: 'loan', values: { ...prefill, purpose } });
      navigation.setParams({ prefill: undefined });
    }
  }, [isLoaded, prefill, purpose, updateDraft, navigation]);

  useEffect(() => {
    if (isDraftReady && profile?.complete === false) {
      navigation.replace('Profile', { reason: 'apply' });
    }
  }, [isDraftReady, profile, navigation]);

  if (!isDraftReady || !profile?.complete) {
    return (
      <Screen title={t('apply.title')}>
        {!profile && <QueryFallback query={profileQuery} layout="list" />}
      </Screen>
    );
  }

  const request = draft && parseLoanRequest(draft.values);
  if (!request) {
    return <LoanStep />;
  }
  switch (draft.step) {
    case 'loan':
      return <LoanStep />;
    case 'income':
      return <IncomeStep profile={profile} />;
    case 'photos':
      return <PhotosStep loanType={request.loanType} />;
    case 'review':
      return <ReviewStep draft={draft} request={request} profile={profile} />;
  }
}
