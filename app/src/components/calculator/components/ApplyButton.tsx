import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../../navigation/types';
import { useRuntime } from '../../../runtime';
import type { LoanRequestValues } from '../../../stores/draftStore';
import { Button, ConfirmSheet, useSheet } from '../../ui';

/** Opens the application with the calculator's values, by way of sign-in if needed. */
export function ApplyButton(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { sessionStore, draftStore } = useRuntime();
  const form = useForm<LoanRequestValues>();
  const { invalid } = useFormState({ subscription: { invalid: true } });
  const replaceSheet = useSheet();

  function getPrefill(): LoanRequestValues {
    const { loanType, amount, tenure, tenureUnit } = form.getState().values;
    return { loanType, amount, tenure, tenureUnit };
  }

  function openApplication(): void {
    replaceSheet.close();
    navigation.navigate('Apply', { prefill: getPrefill() });
  }

  function handlePress(): void {
    if (sessionStore.getState().status !== 'signedIn') {
      sessionStore.setState({ pendingPrefill: getPrefill() });
      navigation.popTo('SignIn');
    } else if (draftStore.getState().draft) {
      replaceSheet.open();
    } else {
      openApplication();
    }
  }

  return (
    <>
      <Button
        label={t('calculator.apply')}
        disabledReason={invalid ? t('calculator.applyDisabled') : undefined}
        onPress={handlePress}
      />
      <ConfirmSheet
        {...replaceSheet.props}
        title={t('calculator.replace.title')}
        message={t('calculator.replace.message')}
        confirmLabel={t('calculator.replace.confirm')}
        confirmVariant="primary"
        onConfirm={openApplication}
      />
    </>
  );
}
