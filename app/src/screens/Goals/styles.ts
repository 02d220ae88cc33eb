import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  titleRow: { minHeight: spacing.xl },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginLeft: -spacing.xs },
});
