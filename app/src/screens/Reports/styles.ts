import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1 },
  secondaryButtons: { flexGrow: 2, flexShrink: 1, flexBasis: 280 },
  format: { flexGrow: 1, flexShrink: 1, flexBasis: 290 },
  wideFormat: { paddingLeft: spacing.lg },
});
