import type { JSX } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors, radii, spacing } from '../../theme';
import type { SkeletonProps } from '../Services';

const SHIMMER_DURATION_MS = 1400;

export function Skeleton({ blockHeights }: SkeletonProps): JSX.Element {
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.card}
      highlightColor={colors.raised}
      borderRadius={radii.card}
      speed={SHIMMER_DURATION_MS}
    >
      <SkeletonPlaceholder.Item gap={spacing.lg}>
        {blockHeights.map((height, index) => (
          <SkeletonPlaceholder.Item key={index} height={height} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}
