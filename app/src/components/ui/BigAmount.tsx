import { formatMoney, type Cents } from '@lunas/core';
import type { JSX } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing, typography, type ColorName } from '../../theme';
import { Text } from './Text';

/** The mean width of a bold character in an amount, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.62;

interface BigAmountProps {
  amount: Cents;
  variant?: 'hero' | 'figure';
  color?: ColorName;
  /** The width that other content takes on the same line of the card. */
  reservedWidth?: number;
}

/** An amount that shrinks to stay on one line of a full-width card. */
export function BigAmount({
  amount,
  variant = 'hero',
  color,
  reservedWidth = 0,
}: BigAmountProps): JSX.Element {
  const text = formatMoney(amount);
  const availableWidth =
    useWindowDimensions().width - 4 * spacing.edge - reservedWidth;
  const fontSize = Math.min(
    typography[variant].fontSize,
    Math.floor(availableWidth / (text.length * CHARACTER_WIDTH_EM))
  );
  return (
    <Text
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {text}
    </Text>
  );
}
