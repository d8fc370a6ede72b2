import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { usePullToRefresh } from './usePullToRefresh';

/** About three rows are rendered beyond each edge of the screen. */
const DRAW_DISTANCE = 200;

interface ListScreenProps<Item> extends ScreenFrameProps {
  list: FlashListProps<Item>;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  /** Scrolls with the list, above its rows. */
  children: ReactNode;
}

/** A `Screen` whose rows are virtualized. */
export function ListScreen<Item>({
  list,
  scrollResetKey,
  children,
  ...frameProps
}: ListScreenProps<Item>): JSX.Element {
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        ref={listRef}
        drawDistance={DRAW_DISTANCE}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.header, frameProps.isTab && styles.tabHeader]}>
            {children}
          </View>
        }
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.edge, paddingBottom: spacing.edge },
  header: {
    gap: spacing.lg,
    paddingTop: spacing.edge,
    paddingBottom: spacing.lg,
  },
  tabHeader: { paddingTop: spacing.md },
});
