import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../constants/theme';
import { AppText } from './AppText';

const SIZE = 96;

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  /** From 0 to 1; a larger value closes the ring. */
  progress: number;
  value: string;
  caption: string;
}

export function ProgressRing({ progress, value, caption }: ProgressRingProps) {
  const center = SIZE / 2;
  const circle = { cx: center, cy: center, r: center - STROKE_WIDTH / 2, fill: 'none', strokeWidth: STROKE_WIDTH };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={`${value} ${caption}`} style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} stroke={colors.divider} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant="heading" maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
