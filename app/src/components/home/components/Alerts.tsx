import { formatMoney } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplications, type LoanWithState } from '../../../hooks';
import { useRuntime } from '../../../runtime';
import { describeTenure, joinDetails } from '../../../utils';
import { AlertCard } from '../../ui';
import { LoanAlerts } from './LoanAlerts';
import { PaymentAlert } from './PaymentAlert';

interface AlertsProps {
  loans: LoanWithState[];
}

/** Everything that waits for the borrower, most urgent first. */
export function Alerts({ loans }: AlertsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, paymentsStore } = useRuntime();
  const applications = useApplications().data ?? [];
  const unseenPaymentIds = useStore(
    paymentsStore,
    (state) => state.unseenPaymentIds
  );
  const paymentIds = new Set([
    ...loans.flatMap(({ pendingPayment }) => pendingPayment?.id ?? []),
    ...unseenPaymentIds,
  ]);

  return (
    <>
      {services.device.isCompromised && (
        <AlertCard
          icon={ShieldAlert}
          tone="danger"
          title={t('pay.compromised.title')}
          subtitle={t('pay.compromised.short')}
          actionLabel={t('home.view')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}
        />
      )}
      {loans.map((loan) => (
        <LoanAlerts key={loan.id} loan={loan} />
      ))}
      {[...paymentIds].map((paymentId) => (
        <PaymentAlert key={paymentId} paymentId={paymentId} />
      ))}
      {applications.map(
        ({ id, status, offer }) =>
          status === 'offered' &&
          offer && (
            <AlertCard
              key={id}
              icon={FileText}
              tone="accent"
              title={t('home.offer')}
              subtitle={joinDetails(
                formatMoney(offer.amount),
                describeTenure(offer)
              )}
              actionLabel={t('home.view')}
              onPress={() =>
                navigation.navigate('ApplicationDetail', { applicationId: id })
              }
            />
          )
      )}
    </>
  );
}
