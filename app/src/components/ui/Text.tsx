import type { JSX } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

export const MAX_FONT_SCALE = 2;
// Titles are large already, and at double size a long word would not fit a line.
export const MAX_TITLE_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Strikes through an amount that no longer counts. */
  isVoid?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  isVoid,
  style,
  ...props
}: TextProps): JSX.Element {
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'title' ? MAX_TITLE_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles.text,
        variantStyles[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        isVoid && styles.void,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  void: { color: colors.muted, textDecorationLine: 'line-through' },
});
