import { parseRate } from '@lunas/core';
import type { JSX } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button, HeroCard, Screen, Text } from '../ui';
import { CalculatorFields } from './components/CalculatorFields';
import { EstimateResult } from './components/EstimateResult';
import { useApplyWithValues } from './hooks/useApplyWithValues';
import {
  INITIAL_VALUES,
  validateCalculatorValues,
  type CalculatorValues,
} from './utils/calculatorValues';
import { parseLoanRequest } from './utils/loanRequest';

export function CalculatorScreen(): JSX.Element {
  const { t } = useTranslation();
  const applyWithValues = useApplyWithValues();
  return (
    <Form<CalculatorValues>
      initialValues={INITIAL_VALUES}
      validate={validateCalculatorValues}
      subscription={{ values: true }}
      onSubmit={applyWithValues}
    >
      {({ values, form }) => {
        const request = parseLoanRequest(values);
        const annualRate = parseRate(values.rate).value;
        const isValid = request && annualRate !== undefined;
        return (
          <Screen
            title={t('calculator.title')}
            isLocal
            footer={
              <Button
                label={t('calculator.apply')}
                disabledReason={
                  isValid ? undefined : t('calculator.applyDisabled')
                }
                onPress={form.submit}
              />
            }
          >
            <CalculatorFields />
            {isValid ? (
              <EstimateResult {...request} annualRate={annualRate} />
            ) : (
              <HeroCard>
                <Text color="muted" isCentered>
                  {t('calculator.incomplete')}
                </Text>
              </HeroCard>
            )}
          </Screen>
        );
      }}
    </Form>
  );
}
