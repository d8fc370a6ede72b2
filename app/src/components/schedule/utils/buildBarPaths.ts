import type { ScheduleRow } from '@lunas/core';

/** The chart is drawn in this box and stretched to the card's width. */
export const CHART_BOX = { width: 320, height: 64 };

const BAR_FILL_RATIO = 0.76;
const MAX_BAR_GAP = 6;
const PART_GAP = 1.5;
const MIN_PART_HEIGHT = 1;
const CORNER_RADIUS = 2;

export interface BarPaths {
  principal: string;
  interest: string;
}

function buildRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number
): string {
  // On a narrow bar, arcs would not show and would only be slow to draw.
  if (width < 2 * CORNER_RADIUS) {
    return `M${x.toFixed(2)} ${y.toFixed(2)}h${width.toFixed(2)}v${height.toFixed(2)}H${x.toFixed(2)}z`;
  }
  const radius = Math.min(CORNER_RADIUS, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} ${-radius} ${radius}`,
    `h${-innerWidth} ${arc} ${-radius} ${-radius}`,
    `v${-innerHeight} ${arc} ${radius} ${-radius}z`,
  ].join('');
}

/** Returns the SVG path data of one stacked bar for each row. */
export function buildBarPaths(rows: readonly ScheduleRow[]): BarPaths[] {
  const maxAmount = Math.max(...rows.map(({ amount }) => amount));
  const heightPerCent =
    (CHART_BOX.height - PART_GAP - MIN_PART_HEIGHT) / maxAmount;
  const gap = Math.min(
    MAX_BAR_GAP,
    (CHART_BOX.width / rows.length) * (1 - BAR_FILL_RATIO)
  );
  const step = (CHART_BOX.width + gap) / rows.length;

  return rows.map(({ principalPart, interestPart }, index) => {
    const principalHeight = Math.max(
      MIN_PART_HEIGHT,
      principalPart * heightPerCent
    );
    const interestHeight = Math.max(
      MIN_PART_HEIGHT,
      interestPart * heightPerCent
    );
    const principalTop = CHART_BOX.height - principalHeight;
    const interestTop = principalTop - PART_GAP - interestHeight;
    return {
      principal: buildRoundedRect(
        index * step,
        principalTop,
        step - gap,
        principalHeight
      ),
      interest:
        interestPart > 0
          ? buildRoundedRect(
              index * step,
              interestTop,
              step - gap,
              interestHeight
            )
          : '',
    };
  });
}
