import { getLastBookableDate } from '@lunas/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks';
import { joinSentences } from '../../../utils';
import { Button, DateField, Notice, QueryFallback } from '../../ui';
import type { SlotSelection } from '../hooks/useSlotSelection';
import { DayStrip } from './DayStrip';
import { TimeGrid } from './TimeGrid';

interface SlotPickerProps {
  selection: SlotSelection;
}

export function SlotPicker({ selection }: SlotPickerProps): JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const { date, selectDate, slotsQuery, freeTimes } = selection;

  function renderTimes(): JSX.Element {
    if (!slotsQuery.data) {
      return <QueryFallback query={slotsQuery} layout="list" />;
    }
    if (freeTimes.length > 0) {
      return <TimeGrid {...selection} />;
    }
    const { items, nextAvailableDate } = slotsQuery.data;
    const reason =
      items.length === 0
        ? t('appointments.closed', { date })
        : t('appointments.full', { date });
    return (
      <>
        <Notice
          icon={CalendarX}
          tone="warning"
          message={joinSentences(
            reason,
            !nextAvailableDate && t('appointments.noneFree')
          )}
        />
        {nextAvailableDate ? (
          <Button
            label={t('appointments.nextFree', { date: nextAvailableDate })}
            variant="secondary"
            onPress={() => selectDate(nextAvailableDate)}
          />
        ) : null}
      </>
    );
  }

  return (
    <>
      <DateField
        label={t('appointments.date')}
        value={date}
        minDate={today}
        maxDate={getLastBookableDate(today)}
        onChange={selectDate}
      />
      <DayStrip today={today} value={date} onChange={selectDate} />
      {renderTimes()}
    </>
  );
}
