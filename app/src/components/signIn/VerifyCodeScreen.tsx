import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@lunas/core';
import Mail from 'lucide-react-native/icons/mail';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/types';
import { spacing, typography } from '../../theme';
import { Button, Notice, Screen, TextField } from '../ui';
import { ResendCode } from './components/ResendCode';
import { useCodeEntry } from './hooks/useCodeEntry';

export function VerifyCodeScreen({
  route,
}: ScreenProps<'VerifyCode'>): JSX.Element {
  const { t } = useTranslation();
  const { email } = route.params;
  const entry = useCodeEntry(email);
  return (
    <Screen title={t('signIn.codeTitle')} isLocal>
      <Notice
        icon={Mail}
        title={t('signIn.checkMail')}
        message={t('signIn.codeSent', {
          email,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <TextField
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={entry.code}
        error={entry.error}
        onChangeText={entry.changeCode}
        style={styles.code}
      />
      <Button
        label={t('signIn.submit')}
        isBusy={entry.isVerifying}
        onPress={entry.submitCode}
      />
      <ResendCode
        email={email}
        isCodeExpired={entry.isCodeExpired}
        onResent={() => entry.changeCode('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
