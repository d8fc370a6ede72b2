import {
  MIN_CUSTOM_PAYMENT,
  getOptionAmount,
  parseMoney,
  previewPayment,
  validateCustomAmount,
  type Cents,
  type LoanState,
  type PaymentOption,
  type PaymentPreview,
} from '@lunas/core';
import { useMemo, useState } from 'react';
import type { LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import { listFixedOptions } from '../../loans';

export interface PaymentSelection {
  option: PaymentOption;
  selectOption: (option: PaymentOption) => void;
  customText: string;
  setCustomText: (text: string) => void;
  customError: string | undefined;
  /** Undefined until there is a valid amount. */
  preview: PaymentPreview | undefined;
}

function readCustomAmount(
  state: LoanState,
  text: string
): { amount?: Cents; error?: string } {
  const parsed = parseMoney(text);
  const error = parsed.error ?? validateCustomAmount(state, parsed.value);
  if (error === 'required') {
    return {};
  }
  return error
    ? {
        error: t(`pay.customError.${error}`, {
          min: MIN_CUSTOM_PAYMENT,
          max: state.quote.total,
        }),
      }
    : { amount: parsed.value };
}

export function usePaymentSelection(
  loan: LoanWithState,
  initialOption?: PaymentOption
): PaymentSelection {
  const { state } = loan;
  const [chosenOption, selectOption] = useState(initialOption);
  const [customText, setCustomText] = useState('');

  // The chosen option can stop applying while the screen is open.
  const options = [...listFixedOptions(state), 'custom'] as const;
  const option =
    options.find((candidate) => candidate === chosenOption) ?? options[0];
  const custom = readCustomAmount(state, customText);
  const amount =
    option === 'custom' ? custom.amount : getOptionAmount(state, option);
  const preview = useMemo(
    () =>
      amount
        ? previewPayment(loan, loan.history, loan.state, {
            option,
            amount,
          })
        : undefined,
    [loan, option, amount]
  );

  return {
    option,
    selectOption,
    customText,
    setCustomText,
    customError: custom.error,
    preview,
  };
}
