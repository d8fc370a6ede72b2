import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMutation } from '../../../hooks';
import { queryKeys, useServices } from '../../../runtime';
import { ConfirmedButton } from '../../ui';

interface WithdrawButtonProps {
  applicationId: string;
}

export function WithdrawButton({
  applicationId,
}: WithdrawButtonProps): JSX.Element {
  const { t } = useTranslation();
  const { api } = useServices();
  const withdrawal = useListMutation(queryKeys.applications, () =>
    api.withdrawApplication(applicationId)
  );
  return (
    <ConfirmedButton
      label={t('applications.withdraw.action')}
      variant="dangerLink"
      title={t('applications.withdraw.title')}
      message={t('applications.withdraw.message')}
      confirmLabel={t('applications.withdraw.confirm')}
      cancelLabel={t('common.keepIt')}
      action={withdrawal}
    />
  );
}
