import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  cardHeader: { marginVertical: -spacing.sm },
  linkButton: { alignSelf: 'flex-start' },
  logButton: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
