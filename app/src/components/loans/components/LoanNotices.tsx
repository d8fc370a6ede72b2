import type { LoanState } from '@lunas/core';
import Clock from 'lucide-react-native/icons/clock';
import type { JSX } from 'react';
import type { LoanWithState } from '../../../hooks';
import { t } from '../../../locales/i18n';
import { joinSentences } from '../../../utils';
import { Notice } from '../../ui';
import { countInstalmentsWithStatus } from '../utils/selectors';

interface LoanNoticesProps {
  loan: LoanWithState;
}

function describeArrears(state: LoanState): string {
  const { quote, nextLateFee } = state;
  return joinSentences(
    t('loans.notice.overdue', {
      count: countInstalmentsWithStatus(state, 'overdue'),
    }),
    quote.unpaidFees > 0 &&
      t('loans.notice.overdueFees', { amount: quote.unpaidFees }),
    nextLateFee
      ? t('loans.notice.nextFee', { ...nextLateFee })
      : t('loans.notice.noNextFee')
  );
}

export function LoanNotices({ loan }: LoanNoticesProps): JSX.Element {
  const { state, closeReason } = loan;
  return (
    <>
      {loan.pendingPayment && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t('loans.notice.pending', {
            amount: loan.pendingPayment.amount,
          })}
        />
      )}
      {state.endedOn && !state.settledOn ? (
        <Notice
          tone="warning"
          message={t('loans.notice.feeLeft', { amount: state.quote.total })}
        />
      ) : null}
      {state.status === 'overdue' && (
        <Notice
          tone="danger"
          title={t('loans.notice.overdueTitle', { amount: state.overdueTotal })}
          message={describeArrears(state)}
        />
      )}
      {state.status === 'settled' && (
        <Notice
          tone="success"
          message={t('loans.notice.settled', { date: state.settledOn })}
        />
      )}
      {state.status === 'closed' && (
        <Notice
          tone="warning"
          title={t('loans.notice.closedTitle', { date: state.closedOn })}
          message={joinSentences(
            t('loans.notice.closed', { amount: state.quote.total }),
            state.quote.earlyFee > 0 &&
              t('loans.notice.closedEarlyFee', {
                amount: state.quote.earlyFee,
              }),
            closeReason && t('loans.notice.reason', { reason: closeReason })
          )}
        />
      )}
      {state.refundDue > 0 && (
        <Notice
          title={t('loans.notice.refundDueTitle', { amount: state.refundDue })}
          message={t('loans.notice.refundDue')}
        />
      )}
      {state.refundDue < 0 && (
        <Notice
          tone="warning"
          message={t('loans.notice.refundOwed', { amount: -state.refundDue })}
        />
      )}
    </>
  );
}
