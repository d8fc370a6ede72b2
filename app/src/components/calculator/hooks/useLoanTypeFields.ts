import {
  getTenureRange,
  isTenureUnitAllowed,
  parseTenure,
  type LoanType,
  type TenureUnit,
} from '@lunas/core';
import { useForm } from 'react-final-form';
import type { LoanRequestValues } from '../../../stores/draftStore';
import { useFormField } from '../../ui';

interface LoanTypeFields {
  loanType: LoanType;
  tenureUnit: TenureUnit;
  changeLoanType: (loanType: LoanType) => void;
  changeTenureUnit: (tenureUnit: TenureUnit) => void;
}

/** Changing the type or the unit moves the tenure into the new range. */
export function useLoanTypeFields(): LoanTypeFields {
  const form = useForm<LoanRequestValues>();
  const loanType = useFormField<LoanType>('loanType').value;
  const tenureUnit = useFormField<TenureUnit>('tenureUnit').value;

  function changeFields(newType: LoanType, newUnit: TenureUnit): void {
    const { min, max } = getTenureRange(newType, newUnit);
    const tenure = parseTenure(form.getState().values.tenure).value;
    form.batch(() => {
      form.change('loanType', newType);
      form.change('tenureUnit', newUnit);
      if (tenure !== undefined) {
        form.change('tenure', String(Math.min(max, Math.max(min, tenure))));
      }
    });
  }

  return {
    loanType,
    tenureUnit,
    changeLoanType: (newType) =>
      changeFields(
        newType,
        isTenureUnitAllowed(newType, tenureUnit) ? tenureUnit : 'month'
      ),
    changeTenureUnit: (newUnit) => changeFields(loanType, newUnit),
  };
}
