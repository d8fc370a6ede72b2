import type { Transaction } from '@lunas/core';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { JSX } from 'react';
import { t } from '../../../locales/i18n';
import { CallLenderButton } from '../../lender';
import { TransactionFacts } from '../../transactions';
import { Notice } from '../../ui';
import { ResultCard, type ResultCardProps } from './ResultCard';

interface FailedPaymentProps {
  payment: Transaction;
}

function describeFailure({
  failureKind,
}: Transaction): Pick<ResultCardProps, 'tone' | 'title' | 'message'> {
  switch (failureKind) {
    case 'cancelled':
      return {
        tone: 'neutral',
        title: t('pay.result.cancelled'),
        message: t('pay.result.cancelledMessage'),
      };
    case 'reversed':
      return {
        tone: 'danger',
        title: t('pay.result.reversed'),
        message: t('pay.result.reversedMessage'),
      };
    case 'declined':
      return {
        tone: 'danger',
        title: t('pay.result.failed'),
        message: t('pay.result.declinedMessage'),
      };
    default:
      return {
        tone: 'danger',
        title: t('pay.result.failed'),
        message: t('pay.result.rejectedMessage'),
      };
  }
}

export function FailedPayment({ payment }: FailedPaymentProps): JSX.Element {
  const { failureKind, reason } = payment;
  const isLendersDecision =
    failureKind === 'rejected' || failureKind === 'reversed';
  return (
    <>
      <ResultCard
        icon={CircleX}
        amount={payment.amount}
        {...describeFailure(payment)}
      />
      {failureKind !== 'cancelled' && reason ? (
        <Notice message={t('loans.notice.reason', { reason })} />
      ) : null}
      <TransactionFacts transaction={payment} />
      {isLendersDecision && <CallLenderButton />}
    </>
  );
}
