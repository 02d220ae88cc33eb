import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginLeft: -spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
