import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** A whole number from 0 to 100. */
  percent: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  percent,
  color = 'accent',
}: ProgressBarProps): JSX.Element {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.line },
  fill: { height: sizes.progressBar, borderRadius: radii.round },
});
