import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Hides the offline banner on a screen that shows nothing from the server. */
  isLocal?: boolean;
}

export function ScreenFrame({
  footer,
  isLocal,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }): JSX.Element {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScreenHeader {...headerProps} />
        {!isLocal && <OfflineBanner />}
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.card,
  },
});
