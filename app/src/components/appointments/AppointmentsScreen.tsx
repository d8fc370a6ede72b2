import type { AppointmentStatus } from '@lunas/core';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointments, useOfflineReason } from '../../hooks';
import type { Tone } from '../../theme';
import { LenderCard } from '../lender';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Pill,
  QueryFallback,
  Screen,
  Section,
  SegmentedControl,
} from '../ui';
import { UpcomingAppointment } from './components/UpcomingAppointment';
import { useAppointmentLists } from './hooks/useAppointmentLists';

const TABS = ['upcoming', 'past'] as const;

const STATUS_TONES: Record<AppointmentStatus, Tone> = {
  booked: 'neutral',
  cancelled: 'neutral',
  completed: 'success',
  no_show: 'warning',
};

export function AppointmentsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointmentsQuery = useAppointments();
  const lists = useAppointmentLists();
  const offlineReason = useOfflineReason('book');
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');

  function openBooking(): void {
    setTab('upcoming');
    navigation.navigate('BookAppointment');
  }

  return (
    <Screen
      isTab
      isRefreshable
      title={t('common.tabs.Appointments')}
      footer={
        <Button
          label={t('appointments.book')}
          disabledReason={offlineReason}
          onPress={openBooking}
        />
      }
    >
      <SegmentedControl
        label={t('appointments.filter')}
        options={TABS}
        getOptionLabel={(option) => t(`appointments.tab.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {!appointmentsQuery.data && (
        <QueryFallback query={appointmentsQuery} layout="list" />
      )}
      {appointmentsQuery.data && lists[tab].length === 0 && (
        <EmptyState
          icon={Calendar}
          title={t(`appointments.empty.${tab}.title`)}
          message={t(`appointments.empty.${tab}.message`)}
        />
      )}
      {tab === 'upcoming' ? (
        <>
          {lists.upcoming.map((appointment) => (
            <UpcomingAppointment
              key={appointment.id}
              appointment={appointment}
            />
          ))}
          <Section title={t('appointments.office')}>
            <LenderCard />
          </Section>
        </>
      ) : (
        <ListCard>
          {lists.past.map(({ id, purpose, startAt, status }) => (
            <ListRow
              key={id}
              icon={Calendar}
              tone="neutral"
              title={t(`appointments.purpose.${purpose}`)}
              subtitle={t('common.dateAndTime', { at: startAt })}
              trailing={
                <Pill
                  label={t(`appointments.status.${status}`)}
                  tone={STATUS_TONES[status]}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
