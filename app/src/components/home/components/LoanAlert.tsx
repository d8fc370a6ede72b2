import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LoanWithState } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import { joinDetails } from '../../../utils';
import { findAttempt } from '../../pay';
import { AlertCard } from '../../ui';

interface LoanAlertProps {
  loan: LoanWithState;
}

export function LoanAlert({ loan }: LoanAlertProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useStore(useRuntime().paymentsStore, (payments) =>
    findAttempt(payments, loan.id)
  );
  const { status, overdueTotal, nextInstalment, quote } = loan.state;
  const loanName = t(`common.loanName.${loan.loanType}`);
  const openPay = (): void =>
    navigation.navigate('PayLoan', { loanId: loan.id });

  return (
    <>
      {attempt && (
        <AlertCard
          icon={CloudOff}
          tone="warning"
          title={t('home.unanswered', { amount: attempt.request.amount })}
          subtitle={loanName}
          actionLabel={t('home.check')}
          onPress={openPay}
        />
      )}
      {status === 'overdue' && (
        <AlertCard
          icon={TriangleAlert}
          tone="danger"
          title={t('home.overdue', { amount: overdueTotal })}
          subtitle={joinDetails(
            loanName,
            t('home.overdueSince', { date: nextInstalment?.dueDate }),
            quote.unpaidFees > 0 &&
              t('home.overdueFees', { amount: quote.unpaidFees })
          )}
          actionLabel={t('pay.title')}
          onPress={openPay}
        />
      )}
      {status === 'closed' && (
        <AlertCard
          icon={TriangleAlert}
          tone="warning"
          title={t('home.closedOwed', { amount: quote.total })}
          subtitle={joinDetails(
            loanName,
            t('home.closedOn', { date: loan.history.closedOn })
          )}
          actionLabel={t('home.view')}
          onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
        />
      )}
    </>
  );
}
