import type { Transaction } from '@lunas/core';
import type { JSX } from 'react';
import { t } from '../../locales/i18n';
import type { ScreenProps } from '../../navigation/types';
import { describeFeeCancellation } from '../loans';
import {
  BigAmount,
  Button,
  HeroCard,
  Pill,
  QueryFallback,
  Screen,
  Text,
} from '../ui';
import { TransactionFacts } from './components/TransactionFacts';
import { useTransaction } from './hooks/useTransaction';
import {
  describeTransactionStatus,
  describeTransactionType,
} from './utils/describeTransaction';

function explainTransaction(transaction: Transaction): string {
  const { type, status, feeKind } = transaction;
  if (feeKind) {
    return status === 'failed'
      ? describeFeeCancellation(transaction)
      : t(`transactions.explanation.${feeKind}`);
  }
  return type === 'refund'
    ? t('transactions.explanation.refund')
    : t('transactions.explanation.disbursement');
}

/** A payout, fee or refund. A payment opens the Payment screen. */
export function TransactionDetailScreen({
  route,
  navigation,
}: ScreenProps<'TransactionDetail'>): JSX.Element {
  const transactionQuery = useTransaction(route.params.transactionId);
  const transaction = transactionQuery.data;
  if (!transaction) {
    return (
      <Screen title={t('transactions.detailTitle')}>
        <QueryFallback query={transactionQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={describeTransactionType(transaction)} isRefreshable>
      <HeroCard>
        <Pill {...describeTransactionStatus(transaction)} />
        <BigAmount amount={transaction.amount} />
        <Text color="secondary" isCentered>
          {explainTransaction(transaction)}
        </Text>
      </HeroCard>
      <TransactionFacts transaction={transaction} />
      <Button
        label={t('transactions.viewLoan')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('LoanDetail', { loanId: transaction.loanId })
        }
      />
    </Screen>
  );
}
