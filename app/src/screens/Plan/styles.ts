import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  loggedStatus: { minHeight: sizes.touchTarget },
  shoppingSection: { gap: spacing.xs, paddingBottom: spacing.xs },
});
