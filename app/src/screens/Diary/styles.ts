import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginRight: -spacing.sm },
  summaryFooter: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  balance: { flex: 1, minHeight: sizes.touchTarget, alignContent: 'center', paddingVertical: spacing.sm },
  loadingCard: { minHeight: 166, justifyContent: 'center' },
  mealShortcuts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  waterCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, paddingRight: spacing.xs },
  waterControls: { flexDirection: 'row', alignItems: 'center' },
});
