import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';

interface ColumnsProps {
  children: ReactNode;
  minColumnWidth?: number;
}

/** Equal columns, which stack on a narrow screen or with large text. */
export function Columns({
  children,
  minColumnWidth = sizes.minColumn,
}: ColumnsProps): JSX.Element {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
