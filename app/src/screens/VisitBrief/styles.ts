import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  ringRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  note: { gap: spacing.sm, paddingVertical: spacing.md },
  sectionLink: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginVertical: -spacing.sm },
  insertButton: { alignSelf: 'flex-start' },
});
