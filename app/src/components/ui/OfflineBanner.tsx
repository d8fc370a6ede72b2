import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks';
import { queryKeys } from '../../runtime';
import { sizes, spacing, tones } from '../../theme';
import { Text } from './Text';

export function OfflineBanner(): JSX.Element | null {
  const { t } = useTranslation();
  const updatedAt = useQueryClient().getQueryState(
    queryKeys.loans
  )?.dataUpdatedAt;
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <WifiOff size={sizes.iconSmall} color={tones.warning.foreground} />
      <Text variant="caption" isBold style={styles.text}>
        {updatedAt
          ? t('common.offline.bannerWithTime', {
              at: new Date(updatedAt).toISOString(),
            })
          : t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  text: { flexShrink: 1, color: tones.warning.foreground },
});
