import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function Chip({ label, isSelected, onSelect }: ChipProps): JSX.Element {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="small"
        color={isSelected ? 'onFill' : 'text'}
        isBold
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
});
