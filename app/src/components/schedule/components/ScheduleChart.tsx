import type { ScheduleRow } from '@lunas/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors, opacities, radii, sizes, spacing } from '../../../theme';
import { SpacedRow, Text } from '../../ui';
import {
  CHART_BOX,
  buildBarPaths,
  type BarPaths,
} from '../utils/buildBarPaths';

interface ScheduleChartProps {
  rows: readonly ScheduleRow[];
  /** How many bars, from the first, are dimmed as paid. */
  paidCount?: number;
  startLabel: string;
  endLabel: string;
}

// Two paths for all bars keep 120 rows at a handful of native views.
function renderBars(bars: BarPaths[], opacity: number): JSX.Element | null {
  return bars.length === 0 ? null : (
    <G opacity={opacity}>
      <Path
        d={bars.map((bar) => bar.principal).join('')}
        fill={colors.accent}
      />
      <Path
        d={bars.map((bar) => bar.interest).join('')}
        fill={colors.warning}
      />
    </G>
  );
}

export function ScheduleChart({
  rows,
  paidCount = 0,
  startLabel,
  endLabel,
}: ScheduleChartProps): JSX.Element {
  const { t } = useTranslation();
  const bars = buildBarPaths(rows);
  const description = t('schedule.chart', {
    count: rows.length,
    firstPrincipal: rows[0]?.principalPart,
    firstInterest: rows[0]?.interestPart,
    lastPrincipal: rows.at(-1)?.principalPart,
    lastInterest: rows.at(-1)?.interestPart,
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Svg
        width="100%"
        height={sizes.chart}
        viewBox={`0 0 ${CHART_BOX.width} ${CHART_BOX.height}`}
        preserveAspectRatio="none"
      >
        {renderBars(bars.slice(0, paidCount), opacities.dimmed)}
        {renderBars(bars.slice(paidCount), 1)}
      </Svg>
      <SpacedRow>
        <Text variant="caption" color="muted">
          {startLabel}
        </Text>
        <View style={styles.legend}>
          <View style={[styles.dot, styles.principalDot]} />
          <Text variant="caption" color="muted">
            {t('common.principal')}
          </Text>
          <View style={[styles.dot, styles.interestDot]} />
          <Text variant="caption" color="muted">
            {t('common.interest')}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {endLabel}
        </Text>
      </SpacedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch', gap: spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
  principalDot: { backgroundColor: colors.accent },
  interestDot: { backgroundColor: colors.warning },
});
