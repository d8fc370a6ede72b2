import type { JSX } from 'react';
import { Form, FormSpy } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../ui';
import { CalculatorFields } from './components/CalculatorFields';
import { EstimateResult } from './components/EstimateResult';
import { useApplyWithValues } from './hooks/useApplyWithValues';
import {
  INITIAL_VALUES,
  validateCalculatorValues,
  type CalculatorValues,
} from './utils/calculatorValues';

/** Each part subscribes to its own form state, so a keystroke renders only what it changes. */
export function CalculatorScreen(): JSX.Element {
  const { t } = useTranslation();
  const applyWithValues = useApplyWithValues();
  return (
    <Form<CalculatorValues>
      initialValues={INITIAL_VALUES}
      validate={validateCalculatorValues}
      subscription={{}}
      onSubmit={applyWithValues}
    >
      {({ form }) => (
        <Screen
          title={t('calculator.title')}
          isLocal
          footer={
            <FormSpy subscription={{ invalid: true }}>
              {({ invalid }) => (
                <Button
                  label={t('calculator.apply')}
                  disabledReason={
                    invalid ? t('calculator.applyDisabled') : undefined
                  }
                  onPress={form.submit}
                />
              )}
            </FormSpy>
          }
        >
          <CalculatorFields />
          <EstimateResult />
        </Screen>
      )}
    </Form>
  );
}
