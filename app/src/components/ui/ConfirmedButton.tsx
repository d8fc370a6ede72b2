import type { UseMutationResult } from '@tanstack/react-query';
import type { JSX } from 'react';
import { useOfflineReason } from '../../hooks';
import { Button, type ButtonVariant } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './useSheet';

interface ConfirmedButtonProps {
  label: string;
  variant: ButtonVariant;

  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  action: UseMutationResult<unknown, Error, void>;
}

/** A button for a server request that cannot be undone, with its confirmation sheet. */
export function ConfirmedButton({
  label,
  variant,
  action,
  ...sheetText
}: ConfirmedButtonProps): JSX.Element {
  const sheet = useSheet();
  const offlineReason = useOfflineReason();
  return (
    <>
      <Button label={label} variant={variant} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.props}
        {...sheetText}
        action={action}
        disabledReason={offlineReason}
        onConfirm={() => action.mutate(undefined, { onSuccess: sheet.close })}
      />
    </>
  );
}
