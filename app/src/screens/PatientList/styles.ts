import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  pane: {
    width: '28%',
    minWidth: 280,
    maxWidth: sizes.listPaneWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRightWidth: 1,
    borderRightColor: colors.raised,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  results: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10, borderRadius: radii.card },
  rowContent: { flex: 1, justifyContent: 'space-between' },
  selectedRow: { backgroundColor: colors.card },
});
