import { isActionAllowed, type Application } from '@lunas/core';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  QueryFallback,
  Screen,
} from '../ui';
import { ApplicationSummary } from './components/ApplicationSummary';
import { OfferActions } from './components/OfferActions';
import { OfferDetails } from './components/OfferDetails';
import { SigningVisitButton } from './components/SigningVisitButton';
import { Timeline } from './components/Timeline';
import { WithdrawButton } from './components/WithdrawButton';

export function ApplicationDetailScreen({
  route,
  navigation,
}: ScreenProps<'ApplicationDetail'>): JSX.Element {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const applicationsQuery = useApplications();
  const application = applicationsQuery.data?.find(
    ({ id }) => id === applicationId
  );

  function renderMainAction({ status, offer, loanId }: Application): ReactNode {
    if (offer && isActionAllowed(status, 'accept')) {
      return <OfferActions applicationId={applicationId} offer={offer} />;
    }
    if (loanId) {
      return (
        <Button
          label={t('transactions.viewLoan')}
          onPress={() => navigation.navigate('LoanDetail', { loanId })}
        />
      );
    }
    return status === 'accepted' && <SigningVisitButton />;
  }

  if (!application) {
    return (
      <Screen title={t('applications.detailTitle')}>
        <QueryFallback query={applicationsQuery} />
      </Screen>
    );
  }
  const { status, offer, purpose, documents, history } = application;
  return (
    <Screen
      title={t('applications.detailTitle')}
      isRefreshable
      footer={renderMainAction(application)}
    >
      <ApplicationSummary application={application} />
      {status !== 'offered' && (
        <Notice message={t(`applications.next.${status}`)} />
      )}
      {offer && <OfferDetails application={application} offer={offer} />}
      <Timeline history={history} />
      <ListCard>
        <ListRow
          icon={FileText}
          tone="neutral"
          title={t('applications.purpose')}
          subtitle={purpose}
        />
        <ListRow
          icon={IdCard}
          tone="neutral"
          title={t('apply.review.documents')}
          subtitle={documents
            .map(({ kind }) => t(`apply.document.${kind}`))
            .join(', ')}
        />
      </ListCard>
      {isActionAllowed(status, 'withdraw') && (
        <WithdrawButton applicationId={applicationId} />
      )}
    </Screen>
  );
}
