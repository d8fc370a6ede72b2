import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones, type Tone } from '../../theme';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon: Icon = TONE_ICONS[tone],
}: NoticeProps): JSX.Element {
  const { background, foreground } = tones[tone];
  return (
    <View accessible style={[styles.notice, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="small" isBold>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: spacing.xxs },
});
