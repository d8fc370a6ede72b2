import { colors, radii, spacing, type SkeletonProps } from '@lunas/app';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

export function Skeleton({ blockHeights }: SkeletonProps): JSX.Element {
  return (
    <View style={styles.column}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.lg },
  block: { borderRadius: radii.card, backgroundColor: colors.card },
});
