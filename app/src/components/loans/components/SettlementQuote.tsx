import { formatMoney } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { JSX } from 'react';
import { useToday, type LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import {
  BigAmount,
  HeroCard,
  ListCard,
  ListRow,
  Notice,
  Pill,
  Text,
} from '../../ui';
import { describeSettlementSaving } from '../utils/describeSettlementSaving';
import { countInstalmentsWithStatus } from '../utils/selectors';
import { QuoteLines } from './QuoteLines';

interface SettlementQuoteProps {
  loan: LoanWithState;
}

export function SettlementQuote({ loan }: SettlementQuoteProps): JSX.Element {
  const navigation = useNavigation();
  const { state } = loan;
  const date = state.asOf;
  const isOutdated = date < useToday();
  return (
    <>
      {isOutdated && (
        <Notice tone="warning" message={t('loans.quote.outdated', { date })} />
      )}
      <HeroCard>
        <Text color="muted">
          {isOutdated
            ? t('loans.quote.asOf', { date })
            : t('loans.quote.today', { date })}
        </Text>
        <BigAmount amount={state.quote.total} />
        {!state.closedOn && (
          <Pill {...describeSettlementSaving(state.settlementSaving)} />
        )}
      </HeroCard>
      <QuoteLines loan={loan} />
      {!state.closedOn && !state.endedOn && (
        <ListCard>
          <ListRow
            icon={Calendar}
            tone="neutral"
            title={t('loans.quote.toEnd')}
            subtitle={t('loans.quote.toEndHint', {
              count:
                state.instalments.length -
                countInstalmentsWithStatus(state, 'paid'),
            })}
            trailing={<Text isBold>{formatMoney(state.remainingTotal)}</Text>}
          />
          <ListRow
            icon={TrendingDown}
            title={t('loans.quote.payPart')}
            subtitle={t('loans.quote.payPartHint')}
            onPress={() =>
              navigation.navigate('PayLoan', {
                loanId: loan.id,
                option: 'custom',
              })
            }
          />
        </ListCard>
      )}
    </>
  );
}
