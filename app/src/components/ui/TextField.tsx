import { useState, type JSX } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  prefix?: string;
  suffix?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  limits,
  inlineLabel,
  hint,
  error,
  prefix,
  suffix,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      limits={limits}
      inlineLabel={inlineLabel}
      hint={hint}
      error={error}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? limits}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          // iOS tints the selection with this colour; Android fills it.
          selectionColor={
            Platform.OS === 'android' ? colors.selection : colors.accent
          }
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // A field that grows instead of scrolling is kept above the keyboard by its screen.
          scrollEnabled={!inputProps.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="caption" color="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: sizes.multilineField, textAlignVertical: 'top' },
});
