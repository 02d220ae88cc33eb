import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({ calculation: { gap: spacing.xs, padding: spacing.md } });
