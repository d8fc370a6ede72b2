import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks';
import { Button, ErrorNotice, Notice } from '../../ui';
import { useRequestCode } from '../hooks/useRequestCode';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  /** An expired code can be replaced at once. */
  isCodeExpired: boolean;
  onResent: () => void;
}

export function ResendCode({
  email,
  isCodeExpired,
  onResent,
}: ResendCodeProps): JSX.Element {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(now);
        onResent();
      },
    });
  }

  return (
    <>
      {requestCode.isSuccess && !isCodeExpired && (
        <Notice tone="success" message={t('signIn.resent')} />
      )}
      <ErrorNotice error={requestCode.error} />
      <Button
        label={t('signIn.resend')}
        variant="link"
        isBusy={requestCode.isPending}
        disabledReason={
          seconds > 0 && !isCodeExpired
            ? t('signIn.resendIn', { seconds })
            : undefined
        }
        onPress={resendCode}
      />
    </>
  );
}
