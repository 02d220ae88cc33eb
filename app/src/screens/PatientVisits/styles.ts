import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: spacing.sm },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  button: { paddingHorizontal: spacing.sm },
});
