import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill?: ColorName;
  label: ColorName;
}

const VARIANTS = {
  primary: { fill: 'accent', label: 'onFill' },
  pay: { fill: 'success', label: 'onFill' },
  danger: { fill: 'danger', label: 'onFill' },
  secondary: { fill: 'raised', label: 'text' },
  link: { label: 'accent' },
  dangerLink: { label: 'danger' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  /** Disables the button, and is shown above it. */
  disabledReason?: string;
  /** For a button in a row, where the caller shows the reason across the row. */
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel,
  isCompact,
  isBusy = false,
  disabledReason,
  isDisabled = disabledReason !== undefined,
}: ButtonProps): JSX.Element {
  const variantColors: ButtonColors = VARIANTS[variant];
  const fill =
    variantColors.fill && (isDisabled ? 'raised' : variantColors.fill);
  const labelColor = isDisabled ? 'muted' : variantColors.label;
  const isLarge = fill && !isCompact;

  return (
    <View style={styles.container}>
      {disabledReason ? (
        <Text variant="small" color="secondary" isCentered>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={isBusy}
        disabled={isBusy || isDisabled}
        onPress={() => onPress()}
        style={[
          styles.button,
          isLarge && styles.large,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {Icon && !isBusy && (
          <Icon size={sizes.icon} color={colors[labelColor]} />
        )}
        <Text
          variant={isLarge ? 'section' : 'body'}
          color={labelColor}
          isBold={Boolean(fill)}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  large: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
