import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({ linksCard: { paddingVertical: spacing.xs } });
