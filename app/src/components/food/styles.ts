import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  mealCard: { gap: 0, paddingVertical: spacing.xs },
  mealHeader: { minHeight: 52, gap: spacing.md },
  mealAddButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  mealSection: { borderTopWidth: 1, borderTopColor: colors.divider },
  servingRow: { minHeight: 56, paddingVertical: spacing.sm },
  doneButton: { flexGrow: 1 },
  nutrientGrid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: spacing.md },
  nutrientCell: { width: '33.3%', paddingRight: spacing.xs },
  fixedWidth: { flexShrink: 0 },
  intake: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  macros: { flex: 1, gap: spacing.sm },
  stepper: { borderRadius: radii.control, backgroundColor: colors.raised, minHeight: sizes.field },
  addedMark: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  resultRow: { flexDirection: 'row', alignItems: 'center' },
  resultDetails: { flex: 1, marginRight: spacing.xs },
  results: { marginTop: spacing.xs, marginBottom: -spacing.lg, marginRight: -spacing.sm },
});
