import {
  LOAN_TYPES,
  MAX_LOAN_AMOUNT,
  MIN_LOAN_AMOUNT,
  TENURE_UNITS,
  getTenureRange,
  isTenureUnitAllowed,
  type LoanType,
} from '@lunas/core';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Columns,
  FormTextField,
  MoneyField,
  SegmentedControl,
  useFormField,
} from '../../ui';
import { useLoanTypeFields } from '../hooks/useLoanTypeFields';

interface LoanRequestFieldsProps {
  showsErrorsWhileTyping?: boolean;
  onLoanTypeChange?: (loanType: LoanType) => void;
  /** A field to stand beside the tenure. */
  children?: ReactNode;
}

/** Type, amount and tenure, inside a form of `LoanRequestValues`. */
export function LoanRequestFields({
  showsErrorsWhileTyping,
  onLoanTypeChange,
  children,
}: LoanRequestFieldsProps): JSX.Element {
  const { t } = useTranslation();
  const { loanType, tenureUnit, changeLoanType, changeTenureUnit } =
    useLoanTypeFields();
  const amountField = useFormField('amount', showsErrorsWhileTyping);

  return (
    <>
      <SegmentedControl
        label={t('calculator.loanType')}
        options={LOAN_TYPES}
        getOptionLabel={(option) => t(`common.loanType.${option}`)}
        value={loanType}
        onChange={(newType) => {
          changeLoanType(newType);
          onLoanTypeChange?.(newType);
        }}
      />
      <MoneyField
        {...amountField}
        label={t('calculator.amount')}
        limits={t('calculator.amountLimits', {
          min: MIN_LOAN_AMOUNT,
          max: MAX_LOAN_AMOUNT,
        })}
      />
      {isTenureUnitAllowed(loanType, 'week') && (
        <SegmentedControl
          label={t('calculator.tenureUnit')}
          options={TENURE_UNITS}
          getOptionLabel={(unit) => t(`calculator.unitName.${unit}`)}
          value={tenureUnit}
          onChange={changeTenureUnit}
        />
      )}
      <Columns>
        <FormTextField
          name="tenure"
          label={t('calculator.tenure')}
          limits={t('calculator.tenureLimits', {
            ...getTenureRange(loanType, tenureUnit),
          })}
          suffix={t(`calculator.unitSuffix.${tenureUnit}`)}
          inputMode="numeric"
          selectTextOnFocus
          showsErrorWhileTyping={showsErrorsWhileTyping}
        />
        {children}
      </Columns>
    </>
  );
}
