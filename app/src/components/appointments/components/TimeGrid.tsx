import { formatTime } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../../theme';
import { Chip, FieldFrame } from '../../ui';
import type { SlotSelection } from '../hooks/useSlotSelection';

type TimeGridProps = Pick<
  SlotSelection,
  'freeTimes' | 'startAt' | 'selectTime'
>;

export function TimeGrid({
  freeTimes,
  startAt,
  selectTime,
}: TimeGridProps): JSX.Element {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * spacing.edge) / (sizes.slotChip * fontScale))
  );
  return (
    <FieldFrame
      label={t('appointments.time')}
      limits={t('appointments.timeLimits')}
    >
      <View
        role="radiogroup"
        aria-label={t('appointments.time')}
        style={styles.grid}
      >
        {freeTimes.map((time) => (
          <View
            key={time}
            style={[
              styles.cell,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
            ]}
          >
            <Chip
              label={formatTime(time)}
              isSelected={time === startAt}
              onSelect={() => selectTime(time)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
  },
  cell: { padding: spacing.xs },
});
