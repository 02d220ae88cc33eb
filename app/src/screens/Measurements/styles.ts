import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  metricScroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  metricChips: { paddingHorizontal: spacing.lg },
  matrix: { flexDirection: 'row' },
  matrixLabels: { maxWidth: '38%' },
  matrixLabel: {
    justifyContent: 'center',
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  calculatorButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
