import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

interface ScrollScreenProps extends ScreenFrameProps {
  isRefreshable?: boolean;
  children: ReactNode;
}

/** A header, a scrolling column of cards, and an optional footer. */
export function Screen({
  isRefreshable,
  children,
  ...frameProps
}: ScrollScreenProps): JSX.Element {
  const refreshControl = usePullToRefresh();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
        contentContainerStyle={[
          styles.content,
          frameProps.isTab && styles.tabContent,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.edge },
  tabContent: { paddingTop: spacing.md },
});
