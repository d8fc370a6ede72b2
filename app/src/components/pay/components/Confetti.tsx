import { useEffect, useState, type JSX } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { brandMark, colors } from '../../../theme';

const PIECE_COUNT = 90;
const PIECE_COLORS = [colors.accent, colors.success, ...brandMark.moonGradient];

/** Plays once over the whole screen, unless the phone asks for reduced motion. */
export function Confetti(): JSX.Element | null {
  const { width } = useWindowDimensions();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      setIsPlaying(!isReduced)
    );
  }, []);

  return isPlaying ? (
    <View
      aria-hidden
      testID="confetti"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <ConfettiCannon
        count={PIECE_COUNT}
        origin={{ x: width / 2, y: 0 }}
        colors={PIECE_COLORS}
        fadeOut
        onAnimationEnd={() => setIsPlaying(false)}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', overflow: 'hidden' },
});
