import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from './Button';
import { ErrorNotice, type ErrorMessages } from './ErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** States the consequence. */
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The mutation that `onConfirm` starts. The sheet stays open while it runs. */
  action?: { isPending: boolean; error: Error | null; reset: () => void };
  errorMessages?: ErrorMessages;
  disabledReason?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  action,
  errorMessages,
  disabledReason,
  children,
  onClose,
  ...sheetProps
}: ConfirmSheetProps): JSX.Element {
  const { t } = useTranslation();

  function handleClose(): void {
    if (!action?.isPending) {
      action?.reset();
      onClose();
    }
  }

  return (
    <Sheet {...sheetProps} onClose={handleClose}>
      {children}
      {message ? <Text color="secondary">{message}</Text> : null}
      <ErrorNotice error={action?.error} messages={errorMessages} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isBusy={action?.isPending}
          disabledReason={disabledReason}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.notNow')}
          variant="link"
          onPress={handleClose}
        />
      </Stack>
    </Sheet>
  );
}
