import { SIGN_IN_CODE_LENGTH, normalizeSignInCode } from '@lunas/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../../../locales/i18n';
import { signIn, useRuntime } from '../../../runtime';
import { hasErrorCode } from '../../../services/ApiError';
import { describeError } from '../../../utils';

interface CodeEntry {
  code: string;
  error: string | undefined;
  isCodeExpired: boolean;
  isVerifying: boolean;
  /** Submits by itself once the last digit is typed, pasted or autofilled. */
  changeCode: (text: string) => void;
  submitCode: () => void;
}

function describeCodeError(error: Error): string {
  if (hasErrorCode(error, 'code_expired')) {
    return t('signIn.codeExpired');
  }
  return hasErrorCode(error, 'code_invalid')
    ? t('signIn.codeInvalid')
    : describeError(error);
}

export function useCodeEntry(email: string): CodeEntry {
  const runtime = useRuntime();
  const [code, setCode] = useState('');
  const [lengthError, setLengthError] = useState<string>();
  const verification = useMutation({
    mutationFn: (fullCode: string) => signIn(runtime, email, fullCode),
  });

  return {
    code,
    error: verification.error
      ? describeCodeError(verification.error)
      : lengthError,
    isCodeExpired: hasErrorCode(verification.error, 'code_expired'),
    isVerifying: verification.isPending,
    changeCode(text) {
      const digits = normalizeSignInCode(text)
        .replace(/\D/g, '')
        .slice(0, SIGN_IN_CODE_LENGTH);
      if (digits === code || verification.isPending) {
        return;
      }
      setCode(digits);
      setLengthError(undefined);
      verification.reset();
      if (digits.length === SIGN_IN_CODE_LENGTH) {
        verification.mutate(digits);
      }
    },
    submitCode() {
      if (code.length === SIGN_IN_CODE_LENGTH) {
        verification.mutate(code);
      } else {
        setLengthError(t('signIn.codeIncomplete'));
      }
    },
  };
}
