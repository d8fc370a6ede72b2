import { formatCompactAmount, parseMoney } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
}

/** Takes an amount as typed or pasted, and formats it on blur. */
export function MoneyField({
  value,
  onChange,
  onBlur,
  ...props
}: MoneyFieldProps): JSX.Element {
  const { t } = useTranslation();

  function handleBlur(): void {
    const amount = parseMoney(value);
    if (!amount.error) {
      onChange(formatCompactAmount(amount.value));
    }
    onBlur?.();
  }

  return (
    <TextField
      prefix={t('common.currency')}
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
