import { formatDate, formatMoney } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Receipt from 'lucide-react-native/icons/receipt';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanWithState } from '../../../hooks';
import { describeTenure } from '../../../utils';
import { PricingRows, WeeksNotice } from '../../schedule';
import { Card, FigureRow, ListCard, ListRow, Section, Text } from '../../ui';
import { FeeRow } from './FeeRow';

interface FeesAndTermsProps {
  loan: LoanWithState;
  onShareStatement: () => void;
}

export function FeesAndTerms({
  loan,
  onShareStatement,
}: FeesAndTermsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('loans.fees.title')}>
        {loan.fees.length > 0 ? (
          <ListCard>
            {loan.fees.map((fee) => (
              <FeeRow key={fee.id} fee={fee} state={loan.state} />
            ))}
          </ListCard>
        ) : (
          <Card>
            <Text color="secondary">{t('loans.fees.empty')}</Text>
          </Card>
        )}
      </Section>
      <Section title={t('loans.terms.title')}>
        <Card>
          <FigureRow
            label={t('loans.terms.accountNumber')}
            value={loan.accountNumber}
          />
          <FigureRow
            label={t('loans.terms.principal')}
            value={formatMoney(loan.principal)}
          />
          <FigureRow
            label={t('loans.started')}
            value={formatDate(loan.startDate)}
          />
          <FigureRow label={t('loans.tenure')} value={describeTenure(loan)} />
          <FigureRow
            label={t('loans.terms.instalment')}
            value={formatMoney(loan.state.levelPayment)}
          />
          <PricingRows terms={loan} />
        </Card>
      </Section>
      <WeeksNotice terms={loan} />
      <ListCard>
        <ListRow
          icon={Receipt}
          title={t('transactions.title')}
          subtitle={t('loans.transactionsHint')}
          onPress={() =>
            navigation.navigate('Transactions', { loanId: loan.id })
          }
        />
        <ListRow
          icon={FileDown}
          title={t('loans.statement')}
          subtitle={t('loans.statementHint')}
          onPress={onShareStatement}
        />
      </ListCard>
    </>
  );
}
