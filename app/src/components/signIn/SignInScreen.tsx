import { RATE_CAP } from '@lunas/core';
import Calculator from 'lucide-react-native/icons/calculator';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLender } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { Button, Logo, Text } from '../ui';
import { EmailForm } from './components/EmailForm';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation();
  const lender = useLender().data;
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.main}>
            <View style={styles.brand}>
              <Logo size={sizes.logoLarge} />
              <Text role="heading" variant="figure">
                {t('common.appName')}
              </Text>
              <Text color="secondary" isCentered>
                {t('signIn.tagline')}
              </Text>
            </View>
            <EmailForm />
            <Button
              label={t('signIn.tryCalculator')}
              icon={Calculator}
              variant="secondary"
              onPress={() => navigation.navigate('Calculator')}
            />
          </View>
          {lender && (
            <Text variant="caption" color="muted" isCentered>
              {t('lender.nameAndLicence', {
                name: lender.name,
                licence: lender.licence,
              })}
            </Text>
          )}
          <Text variant="caption" color="muted" isCentered>
            {t('signIn.rateCap', { rate: RATE_CAP })}
          </Text>
          <Button
            label={t('terms.title')}
            variant="link"
            onPress={() => navigation.navigate('LoanTerms')}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.edge },
  main: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.edge,
  },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
});
