import { StyleSheet, View } from 'react-native';
import { AppText, Icon, type IconName, Touchable } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors, spacing } from '../../constants/theme';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} satisfies Record<string, Record<string, IconName>>;

interface FoodOptionRowProps {
  role: keyof typeof ICONS;
  name: string;
  amount: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A food and its amount as a radio button or a checkbox. */
export function FoodOptionRow({ role, name, amount, isChecked, disabled, onPress }: FoodOptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layoutStyles.row, styles.row]}
    >
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        color={isChecked ? colors.accent : colors.muted}
      />
      <View style={layoutStyles.fill}>
        <AppText>{name}</AppText>
        <AppText variant="caption" color="muted">
          {amount}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, gap: spacing.md, paddingVertical: spacing.xs } });
