import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?(): unknown;
  disabled?: boolean;
  isDestructive?: boolean;
}

export function ListRow({ title, subtitle, icon, trailing, onPress, disabled, isDestructive }: ListRowProps) {
  const { handlePress } = usePressHandler(() => onPress?.());
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? colors.danger : colors.secondary} />}
      <View style={layoutStyles.fill}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onPress && trailing === undefined ? <Icon name="chevron-right" color={colors.muted} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={handlePress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Stacks its children with a divider between each pair. */
export function DividedList({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
