import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';

export const INPUT_APPEARANCE = {
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
} as const;

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  text: { color: colors.text, fontSize: typography.body.fontSize },
  invalid: { borderColor: colors.danger },
});
