import { StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePressHandler } from './usePressHandler';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps) {
  const { handlePress } = usePressHandler(onPress);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={handlePress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
