import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unreadRow: { backgroundColor: tones.accent.card },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.round, backgroundColor: colors.accent },
  bell: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -4,
    right: -8,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  badgeText: { fontSize: 11, fontWeight: '700' },
});
