import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan, useLoans } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { QueryFallback, Screen } from '../ui';
import { LoanDetail } from './components/LoanDetail';

export function LoanDetailScreen({
  route,
}: ScreenProps<'LoanDetail'>): JSX.Element {
  const { t } = useTranslation();
  const loansQuery = useLoans();
  const loan = useLoan(route.params.loanId);
  if (loan) {
    return <LoanDetail key={loan.id} loan={loan} />;
  }
  return (
    <Screen title={t('loans.section.label')}>
      <QueryFallback query={loansQuery} />
    </Screen>
  );
}
