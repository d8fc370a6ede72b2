import FileText from 'lucide-react-native/icons/file-text';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { DiscardDraft, DraftRow, useDraft } from '../apply';
import { Button, EmptyState, ListCard, QueryFallback, Screen } from '../ui';
import { ApplicationRow } from './components/ApplicationRow';

export function ApplicationsScreen({
  navigation,
}: ScreenProps<'Applications'>): JSX.Element {
  const { t } = useTranslation();
  const applicationsQuery = useApplications();
  const applications = applicationsQuery.data;
  const { draft } = useDraft();
  return (
    <Screen
      title={t('applications.title')}
      isRefreshable
      footer={
        !draft && (
          <Button
            label={t('applications.new')}
            onPress={() => navigation.navigate('Apply')}
          />
        )
      }
    >
      {draft && (
        <ListCard>
          <DraftRow draft={draft} />
          <DiscardDraft />
        </ListCard>
      )}
      {!applications && (
        <QueryFallback query={applicationsQuery} layout="list" />
      )}
      {applications?.length === 0 && !draft && (
        <EmptyState
          icon={FileText}
          title={t('applications.empty.title')}
          message={t('applications.empty.message')}
        />
      )}
      <ListCard>
        {applications?.map((application) => (
          <ApplicationRow key={application.id} application={application} />
        ))}
      </ListCard>
    </Screen>
  );
}
