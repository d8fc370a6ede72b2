import { useId, type JSX } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { brandMark } from '../../theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): JSX.Element {
  const skyId = useId();
  const moonId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandMark.skyGradient[0]} />
          <Stop offset="1" stopColor={brandMark.skyGradient[1]} />
        </LinearGradient>
        <LinearGradient id={moonId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brandMark.moonGradient[0]} />
          <Stop offset="1" stopColor={brandMark.moonGradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={24} fill={`url(#${skyId})`} />
      <Circle {...brandMark.outline} fill="none" stroke={`url(#${moonId})`} />
      <Path d={brandMark.crescentPath} fill={`url(#${moonId})`} />
    </Svg>
  );
}
