import { MAX_NOTE_LENGTH } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import type { ValidationErrors } from 'final-form';
import { useState, type JSX } from 'react';
import { Form } from 'react-final-form';
import { t } from '../../../locales/i18n';
import {
  EMPTY_DRAFT,
  type ApplicationValues,
} from '../../../stores/draftStore';
import { LoanRequestFields, validateLoanRequest } from '../../calculator';
import { Button, FormTextField } from '../../ui';
import { useDraft } from '../hooks/useDraft';
import { DiscardDraft } from './DiscardDraft';
import { FormChangeListener } from './FormChangeListener';
import { StepScreen } from './StepScreen';

function validateValues(values: ApplicationValues): ValidationErrors {
  return {
    ...validateLoanRequest(values),
    purpose: values.purpose.trim() ? undefined : t('apply.purposeRequired'),
  };
}

export function LoanStep(): JSX.Element {
  const navigation = useNavigation();
  const { draft, updateDraft } = useDraft();
  const [initialValues] = useState((draft ?? EMPTY_DRAFT).values);

  return (
    <Form<ApplicationValues>
      initialValues={initialValues}
      validate={validateValues}
      subscription={{}}
      onSubmit={(values) => updateDraft({ values, step: 'income' })}
    >
      {({ form }) => (
        <StepScreen
          step="loan"
          footer={<Button label={t('common.continue')} onPress={form.submit} />}
        >
          <FormChangeListener<ApplicationValues>
            onChange={(values) => updateDraft({ values })}
          />
          <LoanRequestFields />
          <FormTextField
            name="purpose"
            label={t('apply.purpose')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
          />
          {draft && <DiscardDraft onDiscard={navigation.goBack} />}
        </StepScreen>
      )}
    </Form>
  );
}
