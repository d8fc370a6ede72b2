import { RETENTION_YEARS, toSingaporeDate } from '@lunas/core';
import Clock from 'lucide-react-native/icons/clock';
import UserX from 'lucide-react-native/icons/user-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletionRequest, useLoans } from '../../hooks';
import {
  Card,
  EmptyState,
  Notice,
  Paragraph,
  QueryFallback,
  Screen,
} from '../ui';
import { DeletionAction } from './components/DeletionAction';

export function DeleteAccountScreen(): JSX.Element {
  const { t } = useTranslation();
  const requestQuery = useDeletionRequest();
  const request = requestQuery.data;
  const isMoneyOwed = useLoans().data?.some(
    ({ state }) => state.quote.total > 0 || state.refundDue !== 0
  );

  if (request === undefined) {
    return (
      <Screen title={t('account.deletion.title')}>
        <QueryFallback query={requestQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.deletion.title')}
      isRefreshable
      footer={<DeletionAction isRequested={request !== null} />}
    >
      {request ? (
        <EmptyState
          icon={Clock}
          tone="warning"
          title={t('account.deletion.pendingTitle')}
          message={t('account.deletion.pending', {
            date: toSingaporeDate(request.requestedAt),
          })}
        />
      ) : (
        <EmptyState
          icon={UserX}
          tone="danger"
          title={t('account.deletion.introTitle')}
          message={t('account.deletion.intro')}
        />
      )}
      {isMoneyOwed && (
        <Notice tone="warning" message={t('account.deletion.owed')} />
      )}
      <Card>
        <Paragraph
          title={t('account.deletion.erased.title')}
          text={t('account.deletion.erased.text')}
        />
        <Paragraph
          title={t('account.deletion.kept.title')}
          text={t('account.deletion.kept.text', { years: RETENTION_YEARS })}
        />
      </Card>
    </Screen>
  );
}
