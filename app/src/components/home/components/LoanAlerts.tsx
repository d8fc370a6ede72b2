import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LoanWithState } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import { joinDetails } from '../../../utils';
import { findAttempt } from '../../pay';
import { useTransactions } from '../../transactions';
import { AlertCard } from '../../ui';

interface LoanAlertsProps {
  loan: LoanWithState;
}

export function LoanAlerts({ loan }: LoanAlertsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useStore(useRuntime().paymentsStore, (payments) =>
    findAttempt(payments, loan.id)
  );
  const latestPayment = useTransactions().data?.find(
    ({ loanId, type }) => loanId === loan.id && type === 'payment'
  );
  const { status, overdueTotal, nextInstalment, quote, refundDue, closedOn } =
    loan.state;
  const loanName = t(`common.loanName.${loan.loanType}`);
  const payAction = {
    actionLabel: t('pay.title'),
    onPress: () => navigation.navigate('PayLoan', { loanId: loan.id }),
  };
  const viewAction = {
    actionLabel: t('home.view'),
    onPress: () => navigation.navigate('LoanDetail', { loanId: loan.id }),
  };

  return (
    <>
      {attempt && (
        <AlertCard
          {...payAction}
          icon={CloudOff}
          tone="warning"
          title={t('home.unanswered', { amount: attempt.request.amount })}
          subtitle={loanName}
          actionLabel={t('home.check')}
        />
      )}
      {status === 'overdue' && (
        <AlertCard
          {...(loan.pendingPayment ? viewAction : payAction)}
          icon={TriangleAlert}
          tone="danger"
          title={t('home.overdue', { amount: overdueTotal })}
          subtitle={joinDetails(
            loanName,
            t('home.overdueSince', { date: nextInstalment?.dueDate }),
            loan.pendingPayment
              ? t('home.beforePending')
              : quote.unpaidFees > 0 &&
                  t('home.overdueFees', { amount: quote.unpaidFees })
          )}
        />
      )}
      {status === 'closed' && (
        <AlertCard
          {...viewAction}
          icon={TriangleAlert}
          tone="warning"
          title={t('home.closedOwed', { amount: quote.total })}
          subtitle={joinDetails(
            loanName,
            t('home.closedOn', { date: closedOn })
          )}
        />
      )}
      {status !== 'settled' && latestPayment?.failureKind === 'reversed' && (
        <AlertCard
          {...viewAction}
          icon={CircleX}
          tone="warning"
          title={t('home.reversed', { amount: latestPayment.amount })}
          subtitle={loanName}
          onPress={() =>
            navigation.navigate('Payment', { transactionId: latestPayment.id })
          }
        />
      )}
      {refundDue > 0 && (
        <AlertCard
          {...viewAction}
          icon={Undo2}
          tone="success"
          title={t('loans.notice.refundDueTitle', { amount: refundDue })}
          subtitle={loanName}
        />
      )}
    </>
  );
}
