import {
  formatDate,
  formatMoney,
  getRepaidPercent,
  type Cents,
  type IsoDate,
} from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import { spacing } from '../../../theme';
import {
  Card,
  ListRow,
  ProgressBar,
  SpacedRow,
  Stat,
  Touchable,
} from '../../ui';
import { LOAN_ICONS } from '../utils/loanIcons';
import { LoanStatusPill } from './LoanStatusPill';

interface LoanCardProps {
  loan: LoanWithState;
}

interface KeyFigures {
  amountLabel: string;
  amount: Cents;
  dateLabel: string;
  date: IsoDate | null | undefined;
}

function getKeyFigures({ state }: LoanWithState): KeyFigures {
  switch (state.status) {
    case 'settled':
      return {
        amountLabel: t('loans.totalPaid'),
        amount: state.totalPaid,
        dateLabel: t('loans.settledOn'),
        date: state.settledOn,
      };
    case 'closed':
      return {
        amountLabel: t('loans.stillOwed'),
        amount: state.quote.total,
        dateLabel: t('loans.closedOn'),
        date: state.closedOn,
      };
    case 'active':
    case 'overdue':
      return {
        // Once the schedule has ended, only part of the early fee is left.
        amountLabel: state.endedOn
          ? t('loans.stillOwed')
          : t('loans.principalLeft'),
        amount: state.endedOn
          ? state.quote.total
          : state.quote.outstandingPrincipal,
        dateLabel:
          state.status === 'overdue'
            ? t('loans.overdueSince')
            : t('loans.nextDue'),
        date: state.nextInstalment?.dueDate,
      };
  }
}

export function LoanCard({ loan }: LoanCardProps): JSX.Element {
  const navigation = useNavigation();
  const { amountLabel, amount, dateLabel, date } = getKeyFigures(loan);
  const percent = getRepaidPercent(loan.state);
  return (
    <Touchable
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
      style={styles.item}
    >
      <Card style={styles.card}>
        <ListRow
          icon={LOAN_ICONS[loan.loanType]}
          title={t(`common.loanName.${loan.loanType}`)}
          isTitleBold
          subtitle={t('loans.borrowed', {
            amount: loan.principal,
            date: loan.startDate,
          })}
          trailing={<LoanStatusPill status={loan.state.status} />}
        />
        <SpacedRow>
          <Stat label={amountLabel} value={formatMoney(amount)} />
          {date ? <Stat label={dateLabel} value={formatDate(date)} /> : null}
        </SpacedRow>
        <ProgressBar
          label={t('loans.progress', { percent })}
          percent={percent}
          color="success"
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.lg },
  card: { paddingTop: spacing.xs, gap: spacing.sm },
});
