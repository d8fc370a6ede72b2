import { formatDate, toSingaporeDate, type Transaction } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoan } from '../../../hooks';
import { Card, FigureRow } from '../../ui';

interface TransactionFactsProps {
  transaction: Transaction;
}

export function TransactionFacts({
  transaction,
}: TransactionFactsProps): JSX.Element {
  const { t } = useTranslation();
  const { type, method, reference, createdAt, paidAt, instalmentSeq } =
    transaction;
  const loan = useLoan(transaction.loanId);
  return (
    <Card>
      {loan && (
        <FigureRow
          label={t(`common.loanName.${loan.loanType}`)}
          value={loan.accountNumber}
        />
      )}
      {type === 'payment' ? (
        <FigureRow
          label={
            paidAt ? t('transactions.paidAt') : t('transactions.startedAt')
          }
          value={t('common.dateAndTime', { at: paidAt ?? createdAt })}
        />
      ) : (
        <FigureRow
          label={t('transactions.date')}
          value={formatDate(toSingaporeDate(createdAt))}
        />
      )}
      {type === 'fee' ? (
        <FigureRow
          label={t('transactions.instalment')}
          value={String(instalmentSeq)}
        />
      ) : (
        <FigureRow
          label={t('transactions.methodLabel')}
          value={t(`transactions.method.${method}`)}
        />
      )}
      <FigureRow label={t('transactions.reference')} value={reference} />
    </Card>
  );
}
