import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<Value>): JSX.Element {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="small"
                color={isSelected ? 'text' : 'muted'}
                isBold
                isCentered
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selectedThumb: { backgroundColor: colors.line },
});
