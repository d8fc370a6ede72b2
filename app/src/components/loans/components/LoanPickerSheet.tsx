import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoanWithState } from '../../../hooks';
import { RadioRow, Sheet } from '../../ui';
import { LoanStatusPill } from './LoanStatusPill';

interface LoanPickerSheetProps {
  loans: LoanWithState[];
  selectedLoanId: string | undefined;
  onSelect: (loanId: string) => void;
  isVisible: boolean;
  onClose: () => void;
  /** An option to list before the loans. */
  children?: ReactNode;
}

export function LoanPickerSheet({
  loans,
  selectedLoanId,
  onSelect,
  children,
  ...sheetProps
}: LoanPickerSheetProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('loans.choose')}>
      <View role="radiogroup" aria-label={t('loans.choose')}>
        {children}
        {loans.map((loan) => (
          <RadioRow
            key={loan.id}
            title={t(`common.loanName.${loan.loanType}`)}
            subtitle={t('loans.borrowed', {
              amount: loan.principal,
              date: loan.startDate,
            })}
            trailing={<LoanStatusPill status={loan.state.status} />}
            isSelected={loan.id === selectedLoanId}
            onSelect={() => onSelect(loan.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
