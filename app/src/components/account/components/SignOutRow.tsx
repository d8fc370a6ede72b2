import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut, useRuntime } from '../../../runtime';
import { joinSentences } from '../../../utils';
import { useDraft } from '../../apply';
import { ConfirmSheet, ListRow, useSheet } from '../../ui';

export function SignOutRow(): JSX.Element {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { draft } = useDraft();
  const sheet = useSheet();
  const action = useMutation({ mutationFn: () => signOut(runtime) });
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('account.signOut.title')}
        message={joinSentences(
          t('account.signOut.message'),
          draft && t('account.signOut.draft')
        )}
        confirmLabel={t('account.signOut.action')}
        confirmVariant="primary"
        action={action}
        onConfirm={action.mutate}
      />
    </>
  );
}
