import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  section: { flexGrow: 1, flexBasis: 170 },
  outputRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  format: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 460, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
