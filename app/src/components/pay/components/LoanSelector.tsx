import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanWithState } from '../../../hooks';
import { LOAN_ICONS, LoanPickerSheet } from '../../loans';
import { ListCard, ListRow, Text, useSheet } from '../../ui';

interface LoanSelectorProps {
  loans: LoanWithState[];
  loan: LoanWithState;
  onSelect: (loanId: string) => void;
}

export function LoanSelector({
  loans,
  loan,
  onSelect,
}: LoanSelectorProps): JSX.Element {
  const { t } = useTranslation();
  const sheet = useSheet();
  const hasChoice = loans.length > 1;
  return (
    <>
      <ListCard>
        <ListRow
          icon={LOAN_ICONS[loan.loanType]}
          title={t(`common.loanName.${loan.loanType}`)}
          subtitle={t('pay.principalLeft', {
            amount: loan.state.quote.outstandingPrincipal,
          })}
          trailing={
            hasChoice && <Text color="accent">{t('common.change')}</Text>
          }
          onPress={hasChoice ? sheet.open : undefined}
        />
      </ListCard>
      <LoanPickerSheet
        {...sheet.props}
        loans={loans}
        selectedLoanId={loan.id}
        onSelect={(loanId) => {
          sheet.close();
          onSelect(loanId);
        }}
      />
    </>
  );
}
