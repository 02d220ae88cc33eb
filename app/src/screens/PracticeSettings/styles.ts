import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  hoursRow: { paddingVertical: spacing.sm },
  weekday: { flexGrow: 1, flexBasis: 130 },
  weekdayHours: { flexGrow: 3, flexShrink: 1, flexBasis: 260 },
});
