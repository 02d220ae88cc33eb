import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  sidePane: { flexGrow: 0, flexShrink: 0, width: sizes.listPaneWidth },
  paneContent: { gap: spacing.md, paddingBottom: spacing.xl },
  bottomBar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  mainAction: { flexGrow: 1, flexShrink: 1 },
  conflictActions: { alignItems: 'stretch', maxWidth: sizes.formWidth },
  conflictAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
