import { useEffect, useEffectEvent, type JSX } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorMessage } from '../../ui';
import { PROFILE_FIELDS } from '../utils/profileValues';

interface ProfileSubmitButtonProps {
  label: string;
  onSaved: () => void;
}

/** Submits the enclosing `ProfileForm`, and names the fields that stop it. */
export function ProfileSubmitButton({
  label,
  onSaved,
}: ProfileSubmitButtonProps): JSX.Element {
  const { t } = useTranslation();
  const form = useForm();
  const {
    errors,
    submitErrors,
    submitError,
    submitFailed,
    submitSucceeded,
    submitting,
    dirtySinceLastSubmit,
  } = useFormState();

  // An effect, so that a guard against unsaved changes is lifted first.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (submitSucceeded) {
      handleSaved();
    }
  }, [submitSucceeded]);

  const invalidFields = PROFILE_FIELDS.filter(
    (field) =>
      submitFailed &&
      (errors?.[field] || (!dirtySinceLastSubmit && submitErrors?.[field]))
  );
  const message: string | undefined =
    invalidFields.length > 0
      ? t('profile.fixErrors', {
          fields: invalidFields
            .map((field) => t(`profile.${field}`))
            .join(', '),
        })
      : submitError;

  return (
    <>
      <ErrorMessage message={message} />
      <Button label={label} isBusy={submitting} onPress={form.submit} />
    </>
  );
}
