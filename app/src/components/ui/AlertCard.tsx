import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, tones, type Tone } from '../../theme';
import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

interface AlertCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'onPress'
> {
  tone: Tone;
  actionLabel: string;
}

/** An outlined row for something that needs the borrower's attention. */
export function AlertCard({
  actionLabel,
  ...rowProps
}: AlertCardProps): JSX.Element {
  const color = tones[rowProps.tone].foreground;
  return (
    <Card style={[styles.card, { borderColor: color }]}>
      <ListRow
        {...rowProps}
        isTitleBold
        trailing={
          <Text isBold style={{ color }}>
            {actionLabel}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: sizes.border, paddingVertical: spacing.xxs },
});
