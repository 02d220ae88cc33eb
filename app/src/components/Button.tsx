import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii, sizes, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  /** May return a promise; see `usePressHandler`. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
};

export function Button({ label, onPress, variant = 'primary', icon, isBusy, style, ...touchableProps }: ButtonProps) {
  const { isPending, handlePress } = usePressHandler(onPress);
  const showsSpinner = isBusy || isPending;
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={showsSpinner}
      onPress={handlePress}
      style={[styles.base, styles[variant], style]}
      {...touchableProps}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !showsSpinner && <Icon name={icon} size={18} color={colors[color]} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { fontSize: 15, fontWeight: '700' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: tones.danger.fill },
  text: { paddingHorizontal: spacing.xs },
});
