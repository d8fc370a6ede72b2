import {
  LOAN_AMOUNT_STEP,
  MAX_LOAN_AMOUNT,
  MIN_LOAN_AMOUNT,
  getTenureRange,
  isTenureAllowed,
  parseMoney,
  parseTenure,
  validateLoanAmount,
  type ApplicationInput,
  type Cents,
} from '@lunas/core';
import { t } from '../../../locales/i18n';
import type { LoanRequestValues } from '../../../stores/draftStore';

export type LoanRequest = Omit<ApplicationInput, 'id' | 'purpose'>;

interface LoanRequestErrors {
  amount?: string;
  tenure?: string;
}

function describeAmountError(amount: Cents): string | undefined {
  switch (validateLoanAmount(amount)) {
    case 'amount_out_of_range':
      return t('calculator.errors.amountRange', {
        min: MIN_LOAN_AMOUNT,
        max: MAX_LOAN_AMOUNT,
      });
    case 'amount_not_in_steps':
      return t('calculator.errors.amountStep', {
        step: LOAN_AMOUNT_STEP,
        example: amount - (amount % LOAN_AMOUNT_STEP),
      });
    case undefined:
      return undefined;
  }
}

function describeTenureError(request: LoanRequest): string | undefined {
  const { loanType, tenureUnit } = request;
  return isTenureAllowed(loanType, request)
    ? undefined
    : t('calculator.errors.tenureRange', {
        ...getTenureRange(loanType, tenureUnit),
        unit: t(`calculator.unitSuffix.${tenureUnit}`),
      });
}

/** Text that is not a number reads as 0, which is outside every range. */
function readValues({
  loanType,
  amount,
  tenure,
  tenureUnit,
}: LoanRequestValues): LoanRequest {
  return {
    loanType,
    tenureUnit,
    amount: parseMoney(amount).value ?? 0,
    tenure: parseTenure(tenure).value ?? 0,
  };
}

export function validateLoanRequest(
  values: LoanRequestValues
): LoanRequestErrors {
  const request = readValues(values);
  return {
    amount: describeAmountError(request.amount),
    tenure: describeTenureError(request),
  };
}

/** Returns undefined while any field is invalid. */
export function parseLoanRequest(
  values: LoanRequestValues
): LoanRequest | undefined {
  const { amount, tenure } = validateLoanRequest(values);
  return amount || tenure ? undefined : readValues(values);
}
