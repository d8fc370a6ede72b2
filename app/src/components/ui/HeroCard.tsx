import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';

export function HeroCard({ children }: PropsWithChildren): JSX.Element {
  return (
    <Card isHero style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
