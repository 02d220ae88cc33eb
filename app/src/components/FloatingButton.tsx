import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { useBottomInset } from './screen/ScrollContent';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** The accessible name. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** The round "+" above the tab bar. Pad the content under it with `useBottomPadding(true)`. */
export function FloatingButton({ label, onPress, disabled }: FloatingButtonProps) {
  const bottom = useBottomInset();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="plus" size={30} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
  },
});
