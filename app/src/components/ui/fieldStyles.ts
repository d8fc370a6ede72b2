import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
