import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface FigureRowProps {
  label: string;
  value: string;
  /** How the value was worked out. */
  hint?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function FigureRow({
  label,
  value,
  hint,
  valueColor,
  isTotal,
}: FigureRowProps): JSX.Element {
  const isInline = !useHasLargeText();
  return (
    <View accessible style={styles.container}>
      <View style={isInline && styles.line}>
        <Text
          color={isTotal ? 'text' : 'secondary'}
          isBold={isTotal}
          style={isInline && styles.label}
        >
          {label}
        </Text>
        <Text color={valueColor} isBold style={isInline && styles.value}>
          {value}
        </Text>
      </View>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '70%', textAlign: 'right' },
});
