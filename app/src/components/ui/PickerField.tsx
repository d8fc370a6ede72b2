import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldFrameProps {
  text: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  onPress: () => void;
}

/** A button that looks like a field, for a value that is not typed. */
export function PickerField({
  text,
  isPlaceholder,
  icon: Icon,
  onPress,
  ...frameProps
}: PickerFieldProps): JSX.Element {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          fieldStyles.box,
          frameProps.error !== undefined && fieldStyles.invalid,
        ]}
      >
        <Text color={isPlaceholder ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
        <Icon size={sizes.icon} color={colors.accent} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
