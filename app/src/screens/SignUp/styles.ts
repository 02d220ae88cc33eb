import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  roles: { gap: spacing.sm },
  fields: { gap: spacing.lg, marginTop: spacing.xs },
});
