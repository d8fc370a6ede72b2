import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';
import { Button, ConfirmedButton, ErrorNotice } from '../../ui';

interface DeletionActionProps {
  isRequested: boolean;
}

export function DeletionAction({
  isRequested,
}: DeletionActionProps): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const offlineReason = useOfflineReason();
  const request = useMutation({
    mutationFn: () => api.requestDeletion(),
    onSuccess: (saved) =>
      queryClient.setQueryData(queryKeys.deletionRequest, saved),
  });
  const withdrawal = useMutation({
    mutationFn: () => api.withdrawDeletion(),
    onSuccess: () => queryClient.setQueryData(queryKeys.deletionRequest, null),
  });

  if (isRequested) {
    return (
      <>
        <ErrorNotice error={withdrawal.error} />
        <Button
          label={t('account.deletion.withdraw')}
          variant="secondary"
          isBusy={withdrawal.isPending}
          disabledReason={offlineReason}
          onPress={withdrawal.mutate}
        />
      </>
    );
  }
  return (
    <ConfirmedButton
      label={t('account.deletion.request')}
      variant="danger"
      title={t('account.deletion.confirmTitle')}
      message={t('account.deletion.confirmMessage')}
      confirmLabel={t('account.deletion.confirm')}
      action={request}
    />
  );
}
