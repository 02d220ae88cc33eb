import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.md / 2 },
  card: { gap: 0, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  listCard: { marginHorizontal: spacing.md / 2, marginBottom: spacing.md },
  patient: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm, paddingRight: 10 },
  reason: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md },
  resolveButton: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginTop: -spacing.xs },
});
