import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  languages: { alignSelf: 'flex-end' },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingBottom: spacing.xxl },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
});
