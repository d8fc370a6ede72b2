import X from 'lucide-react-native/icons/x';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The visible part of a sheet. Dragging its header down closes it. */
export function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps): JSX.Element {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.edge;
  const [translateY] = useState(() => new Animated.Value(0));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) =>
      translateY.setValue(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
      Animated.timing(translateY, {
        toValue: 0,
        useNativeDriver: true,
      }).start();
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { transform: [{ translateY }] }]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="muted"
            onPress={onClose}
          />
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '90%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.edge,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.edge },
});
