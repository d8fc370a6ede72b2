import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps): JSX.Element {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      <Text variant="caption" isBold isCentered style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.card,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    maxWidth: '100%',
  },
});
