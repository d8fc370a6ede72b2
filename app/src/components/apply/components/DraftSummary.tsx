import { formatMoney, type CompleteProfile } from '@lunas/core';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ComponentProps, JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApplicationStep, Draft } from '../../../stores/draftStore';
import { describeTenure, joinDetails } from '../../../utils';
import type { LoanRequest } from '../../calculator';
import { ListCard, ListRow, Text } from '../../ui';
import { useDraft } from '../hooks/useDraft';
import { listDraftPhotos } from '../utils/submitDraft';

interface DraftSummaryProps {
  draft: Draft;
  request: LoanRequest;
  profile: CompleteProfile;
  isEditable: boolean;
}

export function DraftSummary({
  draft,
  request,
  profile,
  isEditable,
}: DraftSummaryProps): JSX.Element {
  const { t } = useTranslation();
  const { updateDraft } = useDraft();
  const documents = listDraftPhotos(draft).map(({ kind }) =>
    t(`apply.document.${kind}`)
  );

  function getEditProps(
    step: ApplicationStep
  ): Partial<ComponentProps<typeof ListRow>> {
    return isEditable
      ? {
          trailing: <Text color="accent">{t('common.change')}</Text>,
          onPress: () => updateDraft({ step }),
        }
      : {};
  }

  return (
    <ListCard>
      <ListRow
        {...getEditProps('loan')}
        icon={Landmark}
        title={joinDetails(
          formatMoney(request.amount),
          describeTenure(request)
        )}
        subtitle={joinDetails(
          t(`common.loanName.${request.loanType}`),
          draft.values.purpose.trim()
        )}
      />
      <ListRow
        {...getEditProps('income')}
        icon={BriefcaseBusiness}
        title={t(`profile.employments.${profile.employment}`)}
        subtitle={t('apply.review.income', { amount: profile.monthlyIncome })}
      />
      <ListRow
        {...getEditProps('photos')}
        icon={IdCard}
        title={t('apply.review.documents')}
        subtitle={documents.join(', ') || t('common.none')}
      />
    </ListCard>
  );
}
