import { emailSchema } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../runtime';
import { Button, ErrorNotice, Notice, Stack, TextField } from '../../ui';
import { useRequestCode } from '../hooks/useRequestCode';

export function EmailForm(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useStore(useRuntime().sessionStore);
  const requestCode = useRequestCode();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  function submitEmail(): void {
    const email = emailSchema.safeParse(text).data;
    if (!email) {
      setFieldError(t('signIn.emailInvalid'));
    } else if (!requestCode.isPending) {
      requestCode.mutate(email, {
        onSuccess: () => navigation.navigate('VerifyCode', { email }),
      });
    }
  }

  return (
    <Stack>
      {session.status === 'expired' && (
        <Notice message={t('signIn.sessionExpired')} />
      )}
      {session.pendingPrefill && <Notice message={t('signIn.signInToApply')} />}
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={text}
        error={fieldError}
        onChangeText={(newText) => {
          setText(newText);
          setFieldError(undefined);
        }}
        onSubmitEditing={submitEmail}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        label={t('signIn.sendCode')}
        isBusy={requestCode.isPending}
        onPress={submitEmail}
      />
    </Stack>
  );
}
