import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, sizes, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'accent',
  size = sizes.iconLarge,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): JSX.Element {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon size={size} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: opacities.dimmed },
});
