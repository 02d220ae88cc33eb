import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';

function getInitials(name: string): string {
  return name
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="strong" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
