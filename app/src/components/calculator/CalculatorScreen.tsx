import type { JSX } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui';
import { ApplyButton } from './components/ApplyButton';
import { CalculatorFields } from './components/CalculatorFields';
import { EstimateResult } from './components/EstimateResult';
import {
  INITIAL_VALUES,
  validateCalculatorValues,
} from './utils/calculatorValues';

/**
 * The form is never submitted. Each part subscribes to the form state that it
 * needs, so a keystroke renders only what it changes.
 */
export function CalculatorScreen(): JSX.Element {
  const { t } = useTranslation();
  return (
    <Form
      initialValues={INITIAL_VALUES}
      validate={validateCalculatorValues}
      subscription={{}}
      onSubmit={() => {}}
    >
      {() => (
        <Screen title={t('calculator.title')} isLocal footer={<ApplyButton />}>
          <CalculatorFields />
          <EstimateResult />
        </Screen>
      )}
    </Form>
  );
}
