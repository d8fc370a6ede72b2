import { TRANSACTION_TYPES } from '@lunas/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLoan, useLoans } from '../../../hooks';
import type { TransactionFilter } from '../../../services/Api';
import { LoanPickerSheet } from '../../loans';
import { Columns, PickerField, RadioRow, Sheet, useSheet } from '../../ui';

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
  const typeSheet = useSheet();

  function changeFilter(changes: TransactionFilter): void {
    loanSheet.close();
    typeSheet.close();
    onChange({ ...filter, ...changes });
  }

  return (
    <>
      <Columns>
        <PickerField
          label={t('transactions.loan')}
          text={
            loan
              ? t(`common.loanType.${loan.loanType}`)
              : t('transactions.allLoans')
          }
          icon={ChevronDown}
          onPress={loanSheet.open}
        />
        <PickerField
          label={t('transactions.typeFilter')}
          text={t(`transactions.filter.${filter.type ?? 'all'}`)}
          icon={ChevronDown}
          onPress={typeSheet.open}
        />
      </Columns>
      <LoanPickerSheet
        {...loanSheet.props}
        loans={loans}
        selectedLoanId={filter.loanId}
        onSelect={(loanId) => changeFilter({ loanId })}
      >
        <RadioRow
          title={t('transactions.allLoans')}
          isSelected={!loan}
          onSelect={() => changeFilter({ loanId: undefined })}
        />
      </LoanPickerSheet>
      <Sheet {...typeSheet.props} title={t('transactions.chooseType')}>
        <View role="radiogroup" aria-label={t('transactions.chooseType')}>
          {[undefined, ...TRANSACTION_TYPES].map((type) => (
            <RadioRow
              key={type ?? 'all'}
              title={t(`transactions.filter.${type ?? 'all'}`)}
              isSelected={type === filter.type}
              onSelect={() => changeFilter({ type })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
