import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants/theme';

/** Half an hour is as high as a touch target. */
export const HOUR_HEIGHT = 88;

const GUTTER_WIDTH = 52;

const card = { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  listPane: { width: 380 },
  dayHeading: { paddingTop: spacing.lg },
  listItem: { paddingTop: spacing.sm },
  unmarkedButton: {
    ...card,
    marginTop: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.warning.card,
  },

  visit: { ...card, flexDirection: 'row', alignItems: 'center', borderLeftWidth: 5 },
  visitSummary: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  visitTime: { minWidth: 46 },
  visitDetails: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },

  grid: { ...card, flex: 1, marginBottom: spacing.xl, overflow: 'hidden' },
  gridHeader: { flexDirection: 'row', paddingLeft: GUTTER_WIDTH, backgroundColor: colors.card },
  gridDay: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  selectedGridDay: { backgroundColor: tones.accent.fill },
  gridBody: { flexDirection: 'row' },
  hourLabel: { width: GUTTER_WIDTH, height: HOUR_HEIGHT, paddingRight: spacing.sm, flexShrink: 0 },
  hourLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  dayColumn: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  block: { position: 'absolute', left: 0, right: 0 },
  openBlock: { backgroundColor: colors.card },
  freeBlock: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  hoveredBlock: { backgroundColor: tones.accent.fill },
  visitBlock: {
    marginHorizontal: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.card,
  },
  visitBlockName: { fontWeight: '600' },
  nowLine: { height: 2, backgroundColor: colors.danger, pointerEvents: 'none' },
});
