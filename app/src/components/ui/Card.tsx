import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** The rounder card that holds a screen's one big number. */
  isHero?: boolean;
}

export function Card({ isHero, style, ...props }: CardProps): JSX.Element {
  return (
    <View style={[styles.card, isHero && styles.hero, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
  hero: { borderRadius: radii.hero, padding: spacing.edge },
});
