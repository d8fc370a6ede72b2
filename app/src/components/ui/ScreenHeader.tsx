import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { MAX_TITLE_SCALE, Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  isTab,
  headerAction,
}: ScreenHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[!isTab && styles.stackBackground, { paddingTop }]}>
      <View style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant={isTab ? 'title' : 'section'}
          isCentered={!isTab}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{headerAction}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackBackground: { backgroundColor: colors.card },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  tabBar: { paddingHorizontal: spacing.edge, paddingTop: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
