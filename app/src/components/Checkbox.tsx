import { StyleSheet } from 'react-native';
import { layoutStyles } from '../constants/layoutStyles';
import { colors, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layoutStyles.row, styles.checkbox]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? colors.accent : colors.muted}
      />
      <AppText>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { minHeight: sizes.touchTarget } });
