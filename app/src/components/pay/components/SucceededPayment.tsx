import {
  formatMoney,
  type PaymentOutcome,
  type Transaction,
} from '@lunas/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionFacts } from '../../transactions';
import { Card, Divider, FigureRow, Notice } from '../../ui';
import { describeNextDue } from '../utils/describeEffect';
import { BreakdownRows } from './BreakdownRows';
import { ResultCard } from './ResultCard';

interface SucceededPaymentProps {
  payment: Transaction;
  /** Undefined until the loan has been fetched with this payment in it. */
  outcome: PaymentOutcome | undefined;
}

export function SucceededPayment({
  payment,
  outcome,
}: SucceededPaymentProps): JSX.Element {
  const { t } = useTranslation();
  const { amount, requestedAmount } = payment;
  const text =
    outcome?.stateAfter.status === 'settled'
      ? {
          title: t('pay.result.settled'),
          message: t('pay.result.settledMessage'),
        }
      : {
          title: t('pay.result.succeeded'),
          message: outcome && describeNextDue(outcome.stateAfter),
        };
  return (
    <>
      <ResultCard icon={CircleCheck} tone="success" amount={amount} {...text} />
      {requestedAmount !== null && requestedAmount !== amount && (
        <Notice
          message={t('pay.result.differentAmount', { requestedAmount, amount })}
        />
      )}
      {outcome && (
        <Card>
          <BreakdownRows breakdown={outcome.payment.breakdown} />
          <Divider />
          <FigureRow
            label={t('pay.result.principalLeft')}
            value={formatMoney(outcome.payment.outstandingPrincipal)}
          />
        </Card>
      )}
      <TransactionFacts transaction={payment} />
    </>
  );
}
