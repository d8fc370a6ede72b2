import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type Tone } from '../../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  isTitleBold?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon's tile. */
  leading?: ReactNode;
  /** Shown in place of the chevron. It moves under the text when text is large. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  isTitleBold,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): JSX.Element {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading ??
        (icon && !hasLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text isBold={isTitleBold}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {trailing && hasLargeText ? (
          <View style={styles.trailingBelow}>{trailing}</View>
        ) : null}
      </View>
      {trailing && !hasLargeText ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {!trailing && onPress && (
        <ChevronRight size={sizes.icon} color={colors.muted} />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  trailing: { alignItems: 'flex-end', gap: spacing.xxs },
  trailingBelow: { alignItems: 'flex-start', gap: spacing.xxs },
});
