import {
  formatDayMonth,
  formatMoney,
  formatMonthYear,
  toSingaporeDate,
  type LoanType,
  type Transaction,
  type TransactionType,
} from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils';
import { CardSegment, ListRow, Pill, Text } from '../../ui';
import {
  describeTransactionStatus,
  describeTransactionType,
} from '../utils/describeTransaction';

const APPEARANCES: Record<TransactionType, { icon: LucideIcon; tone: Tone }> = {
  payment: { icon: ArrowUpRight, tone: 'accent' },
  fee: { icon: Receipt, tone: 'warning' },
  disbursement: { icon: ArrowDownLeft, tone: 'success' },
  refund: { icon: Undo2, tone: 'success' },
};

interface TransactionRowProps {
  transaction: Transaction;
  /** The neighbouring rows, which decide where a month's card starts and ends. */
  previous: Transaction | undefined;
  next: Transaction | undefined;
  loanType: LoanType | undefined;
}

function getMonth(transaction: Transaction | undefined): string | undefined {
  return transaction && formatMonthYear(toSingaporeDate(transaction.createdAt));
}

export const TransactionRow = memo(
  ({ transaction, previous, next, loanType }: TransactionRowProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, type, amount, status, createdAt } = transaction;
    const month = getMonth(transaction);
    const isFirstOfMonth = month !== getMonth(previous);
    const isReceived = type === 'disbursement' || type === 'refund';

    return (
      <>
        {isFirstOfMonth && (
          <Text
            role="heading"
            variant="section"
            style={[styles.month, previous && styles.laterMonth]}
          >
            {month}
          </Text>
        )}
        <CardSegment isFirst={isFirstOfMonth} isLast={month !== getMonth(next)}>
          <ListRow
            {...APPEARANCES[type]}
            title={describeTransactionType(transaction)}
            subtitle={joinDetails(
              formatDayMonth(toSingaporeDate(createdAt)),
              loanType && t(`common.loanName.${loanType}`)
            )}
            trailing={
              <>
                <Text isBold isVoid={status === 'failed'}>
                  {isReceived
                    ? t('transactions.received', { amount })
                    : formatMoney(amount)}
                </Text>
                <Pill {...describeTransactionStatus(transaction)} />
              </>
            }
            onPress={() =>
              navigation.navigate(
                type === 'payment' ? 'Payment' : 'TransactionDetail',
                { transactionId: id }
              )
            }
          />
        </CardSegment>
      </>
    );
  }
);

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.sm },
  laterMonth: { paddingTop: spacing.lg },
});
