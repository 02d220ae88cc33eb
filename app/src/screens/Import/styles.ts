import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const COLUMN_MIN_WIDTH = 340;

export const styles = StyleSheet.create({
  introCard: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  fileCard: { paddingVertical: spacing.xs },
  fieldPill: { maxWidth: '50%' },
  problem: { paddingVertical: spacing.sm },
  progressBar: { alignSelf: 'stretch' },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  wideActions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.lg },
  wideSaveButton: { minWidth: 200 },
});
