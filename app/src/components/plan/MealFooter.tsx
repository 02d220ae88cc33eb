import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '..';
import { colors, spacing } from '../../constants/theme';

/** The note of a planned meal, above the meal's action. */
export function MealFooter({ note, children }: PropsWithChildren<{ note: string | undefined }>) {
  if (!note && !children) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {note ? (
        <AppText variant="small" color="secondary" style={children ? styles.noteAboveAction : styles.note}>
          {note}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start', borderTopWidth: 1, borderTopColor: colors.divider },
  note: { maxWidth: '100%', paddingVertical: spacing.md },
  noteAboveAction: { maxWidth: '100%', paddingTop: spacing.md },
});
