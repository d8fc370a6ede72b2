import type { JSX } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  showsErrorWhileTyping?: boolean;
  /** Rewrites the text on each keystroke, as a mask does. */
  formatText?: (text: string) => string;
}

export function FormTextField({
  name,
  showsErrorWhileTyping,
  formatText,
  ...props
}: FormTextFieldProps): JSX.Element {
  const { onChange, ...field } = useFormField(name, showsErrorWhileTyping);
  return (
    <TextField
      {...field}
      onChangeText={(text) => onChange(formatText?.(text) ?? text)}
      {...props}
    />
  );
}
