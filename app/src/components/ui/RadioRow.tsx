import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing'
> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  onSelect,
  ...rowProps
}: RadioRowProps): JSX.Element {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow
        {...rowProps}
        leading={
          <View style={[styles.circle, isSelected && styles.selectedCircle]} />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.radio,
    height: sizes.radio,
    borderRadius: radii.round,
    borderWidth: 2 * sizes.border,
    borderColor: colors.muted,
  },
  selectedCircle: { borderWidth: sizes.dot, borderColor: colors.accent },
});
