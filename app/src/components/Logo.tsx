import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layoutStyles } from '../constants/layoutStyles';
import { colors } from '../constants/theme';
import { AppText } from './AppText';

/** A leaf whose midrib is a ruler, beside the product's name. */
export function Logo({ isLarge }: { isLarge?: boolean }) {
  const size = isLarge ? 56 : 32;
  return (
    <View style={layoutStyles.row}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d="M7 41V27C7 16 16 7 27 7h14v14c0 11-9 20-20 20z" fill={colors.accent} />
        <Path
          d="M6 42 32 16M16 32l5 5M21 27l3 3M26 22l5 5"
          fill="none"
          stroke={colors.background}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant={isLarge ? 'display' : 'title'}>Mesura</AppText>
    </View>
  );
}
