import { StyleSheet } from 'react-native';
import { colors, spacing, tones, typography } from '../../constants/theme';

export const PLOT_HEIGHT = 150;

const VALUE_LABEL_HEIGHT = 22;

export const styles = StyleSheet.create({
  weekButtons: { flexDirection: 'row', marginRight: -spacing.md },
  chart: { flexDirection: 'row', gap: spacing.xs },
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginTop: VALUE_LABEL_HEIGHT - typography.caption.lineHeight / 2,
  },
  grid: {
    position: 'absolute',
    top: VALUE_LABEL_HEIGHT,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  gridLine: { height: 1, backgroundColor: colors.divider },
  days: { flex: 1, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs, borderRadius: spacing.sm },
  selectedDay: { backgroundColor: tones.accent.fill },
  barArea: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT,
    marginBottom: spacing.xs,
  },
  bar: { width: '56%', maxWidth: 32, borderTopLeftRadius: 6, borderTopRightRadius: 6, backgroundColor: colors.accent },
  valueLabel: { position: 'absolute', top: 2, left: -spacing.sm, right: -spacing.sm },
  targetLine: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.warning },
  legendLine: { width: spacing.lg, height: 2, backgroundColor: colors.warning },
});
