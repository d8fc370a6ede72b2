import { sumAmounts } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Landmark from 'lucide-react-native/icons/landmark';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplications, type LoanWithState } from '../../../hooks';
import { ApplicationRow } from '../../applications';
import { DraftRow, useDraft } from '../../apply';
import { useAppointmentLists } from '../../appointments';
import { isLoanOpen } from '../../loans';
import { useNotificationPermission } from '../../reminders';
import { ListCard, ListRow } from '../../ui';

interface OverviewProps {
  loans: LoanWithState[];
}

export function Overview({ loans }: OverviewProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useDraft();
  const { permission, requestPermission } = useNotificationPermission();
  const openLoans = loans.filter(isLoanOpen);
  const latestApplication = useApplications().data?.[0];
  const nextAppointment = useAppointmentLists().upcoming[0];

  return (
    <ListCard>
      {openLoans.length > 0 && (
        <ListRow
          icon={Landmark}
          title={t('home.activeLoans', { count: openLoans.length })}
          subtitle={t('pay.principalLeft', {
            amount: sumAmounts(
              openLoans,
              ({ state }) => state.quote.outstandingPrincipal
            ),
          })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Loans' })}
        />
      )}
      {draft && <DraftRow draft={draft} />}
      {/* An open offer is among the alerts. */}
      {latestApplication && latestApplication.status !== 'offered' && (
        <ApplicationRow application={latestApplication} />
      )}
      {nextAppointment && (
        <ListRow
          icon={Calendar}
          title={t(`appointments.purpose.${nextAppointment.purpose}`)}
          subtitle={t('common.weekdayAndTime', { at: nextAppointment.startAt })}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Appointments' })
          }
        />
      )}
      {permission === 'undetermined' &&
        (openLoans.length > 0 || nextAppointment) && (
          <ListRow
            icon={Bell}
            tone="warning"
            title={t('reminders.prompt.title')}
            subtitle={t('reminders.prompt.subtitle')}
            onPress={requestPermission}
          />
        )}
    </ListCard>
  );
}
