import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '../constants/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1; a larger value fills the bar. */
  progress: number;
  color?: string;
  height?: number;
}

export function ProgressBar({ label, progress, color = colors.accent, height = 8 }: ProgressBarProps) {
  const percent = Math.min(100, Math.round(progress * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar
        progress={progress}
        width={null}
        height={height}
        color={color}
        unfilledColor={colors.divider}
        borderWidth={0}
        borderRadius={height / 2}
        animated={false}
      />
    </View>
  );
}
