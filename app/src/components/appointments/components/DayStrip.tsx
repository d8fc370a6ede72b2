import {
  addCalendarDays,
  formatDayOfMonth,
  formatWeekday,
  type IsoDate,
} from '@lunas/core';
import { useEffect, useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui';

const DAY_COUNT = 14;

interface DayStripProps {
  today: IsoDate;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** The next two weeks, one tap each. */
export function DayStrip({
  today,
  value,
  onChange,
}: DayStripProps): JSX.Element {
  const { t } = useTranslation();
  const dates = Array.from({ length: DAY_COUNT }, (_item, index) =>
    addCalendarDays(today, index)
  );

  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = dates.indexOf(value);

  // Keeps the chosen day in view, with the two days before it.
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: (Math.max(0, selectedIndex - 2) * contentWidth) / DAY_COUNT,
    });
  }, [selectedIndex, contentWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={(width) => setContentWidth(width)}
      horizontal
      role="radiogroup"
      accessibilityLabel={t('appointments.nextDays')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => (
        <Chip
          key={date}
          caption={formatWeekday(date)}
          label={formatDayOfMonth(date)}
          isSelected={date === value}
          onSelect={() => onChange(date)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.edge },
  content: { gap: spacing.sm, paddingHorizontal: spacing.edge },
});
