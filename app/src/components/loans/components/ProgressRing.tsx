import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, sizes } from '../../../theme';
import { Text } from '../../ui';

const CENTER = sizes.progressRing / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - sizes.progressBar / 2,
  strokeWidth: sizes.progressBar,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  percent: number;
}

export function ProgressRing({ percent }: ProgressRingProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.ring}>
      <Svg
        width={sizes.progressRing}
        height={sizes.progressRing}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...RING} stroke={colors.line} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text isBold allowFontScaling={false}>
        {t('loans.percent', { percent })}
      </Text>
      <Text variant="tabLabel" color="muted" allowFontScaling={false}>
        {t('loans.repaid')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.progressRing,
    height: sizes.progressRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
