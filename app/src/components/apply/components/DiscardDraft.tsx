import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useSheet } from '../../ui';
import { useDraft } from '../hooks/useDraft';

interface DiscardDraftProps {
  onDiscard?: () => void;
}

export function DiscardDraft({ onDiscard }: DiscardDraftProps): JSX.Element {
  const { t } = useTranslation();
  const { discardDraft } = useDraft();
  const sheet = useSheet();
  return (
    <>
      <Button
        label={t('apply.draft.discard')}
        variant="dangerLink"
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('apply.draft.discardTitle')}
        message={t('apply.draft.discardMessage')}
        confirmLabel={t('apply.draft.discard')}
        cancelLabel={t('common.keepIt')}
        onConfirm={() => {
          void discardDraft();
          onDiscard?.();
        }}
      />
    </>
  );
}
