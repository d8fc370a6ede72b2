import type { JSX, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../../theme';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A panel at the bottom of the screen, over a dark scrim. */
export function Sheet({
  title,
  isVisible,
  onClose,
  children,
}: SheetProps): JSX.Element {
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel title={title} onClose={onClose}>
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
});
