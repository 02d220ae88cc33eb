import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays its children side by side in equal columns, and wraps them when one would be narrower than `minWidth`. */
export function Columns({ minWidth, children }: PropsWithChildren<{ minWidth: number }>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
});
