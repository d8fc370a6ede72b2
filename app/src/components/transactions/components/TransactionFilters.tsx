import { formatMoney } from '@lunas/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan, useLoans } from '../../../hooks';
import type { TransactionFilter } from '../../../services/Api';
import { joinDetails } from '../../../utils';
import { LoanPickerSheet } from '../../loans';
import { PickerField, RadioRow, SegmentedControl, useSheet } from '../../ui';

const TYPE_OPTIONS = [
  'all',
  'payment',
  'fee',
  'disbursement',
  'refund',
] as const;

interface TransactionFiltersProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

export function TransactionFilters({
  filter,
  onChange,
}: TransactionFiltersProps): JSX.Element {
  const { t } = useTranslation();
  const loans = useLoans().data ?? [];
  const loan = useLoan(filter.loanId);
  const loanSheet = useSheet();

  function selectLoan(loanId?: string): void {
    loanSheet.close();
    onChange({ ...filter, loanId });
  }

  return (
    <>
      {loans.length > 1 && (
        <PickerField
          label={t('transactions.loan')}
          text={
            loan
              ? joinDetails(
                  t(`common.loanName.${loan.loanType}`),
                  formatMoney(loan.principal)
                )
              : t('transactions.allLoans')
          }
          icon={ChevronDown}
          onPress={loanSheet.open}
        />
      )}
      <SegmentedControl
        label={t('transactions.typeFilter')}
        options={TYPE_OPTIONS}
        getOptionLabel={(option) => t(`transactions.filter.${option}`)}
        value={filter.type ?? 'all'}
        onChange={(option) =>
          onChange({ ...filter, type: option === 'all' ? undefined : option })
        }
      />
      <LoanPickerSheet
        {...loanSheet.props}
        loans={loans}
        selectedLoanId={filter.loanId}
        onSelect={selectLoan}
      >
        <RadioRow
          title={t('transactions.allLoans')}
          isSelected={!loan}
          onSelect={() => selectLoan()}
        />
      </LoanPickerSheet>
    </>
  );
}
