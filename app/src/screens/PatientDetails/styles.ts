import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
  codeBox: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: tones.accent.fill,
  },
  code: { letterSpacing: 6 },
});
