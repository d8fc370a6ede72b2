import { useState } from 'react';
import { Keyboard } from 'react-native';

interface SheetControls {
  open: () => void;
  close: () => void;
  /** Spread these on the sheet. */
  props: { isVisible: boolean; onClose: () => void };
}

export function useSheet(): SheetControls {
  const [isVisible, setIsVisible] = useState(false);
  const close = (): void => setIsVisible(false);
  return {
    open() {
      Keyboard.dismiss();
      setIsVisible(true);
    },
    close,
    props: { isVisible, onClose: close },
  };
}
