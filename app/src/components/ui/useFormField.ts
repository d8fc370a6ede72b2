import { useField } from 'react-final-form';

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

// The default parser turns an emptied field into undefined.
const keepValue = <Value>(value: Value): Value => value;

/**
 * Binds a control to the enclosing form. A validation error shows once the
 * field has been left; the server's error shows until the field is edited.
 */
export function useFormField<Value extends string = string>(
  name: string,
  showsErrorWhileTyping = false
): FormField<Value> {
  const { input, meta } = useField<Value>(name, { parse: keepValue });
  const validationError =
    meta.touched || showsErrorWhileTyping ? meta.error : undefined;
  const serverError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  return {
    value: input.value,
    error: validationError ?? serverError,
    onChange: input.onChange,
    onBlur: () => input.onBlur(),
  };
}
