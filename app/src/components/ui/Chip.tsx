import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A small line above the label. */
  caption?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function Chip({
  label,
  caption,
  isSelected,
  onSelect,
}: ChipProps): JSX.Element {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {caption ? (
        <Text variant="caption" color={isSelected ? 'onFill' : 'muted'}>
          {caption}
        </Text>
      ) : null}
      <Text
        variant={caption ? 'section' : 'small'}
        color={isSelected ? 'onFill' : 'text'}
        isBold
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.dayChip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
