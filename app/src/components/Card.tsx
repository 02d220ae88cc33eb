import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { colors, radii, spacing, type Tone } from '../constants/theme';
import { toneStyles } from '../constants/toneStyles';
import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, action, tone = 'neutral', style, children }: CardProps) {
  return (
    <View style={[styles.card, toneStyles[tone].card, style]}>
      {title !== undefined && (
        <View style={[layoutStyles.spacedRow, Boolean(action) && styles.titleRowWithAction]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  titleRowWithAction: { marginVertical: -spacing.sm, minHeight: 40 },
});
