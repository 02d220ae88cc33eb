import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.sm },
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: 12 },
  selectedDay: { backgroundColor: tones.accent.fill },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  freeDot: { backgroundColor: colors.accent },
});
