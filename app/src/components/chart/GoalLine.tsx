import type { LineChartGeometry } from '@mesura/domain/charts';
import { G, Line } from 'react-native-svg';
import { colors, tones } from '../../constants/theme';
import { ChartText } from './ChartText';

export function GoalLine({ chart, label, fontSize }: { chart: LineChartGeometry; label: string; fontSize: number }) {
  const { plot, goalY } = chart;
  if (goalY === null) {
    return null;
  }
  const labelProps = { x: plot.left + fontSize / 2, y: goalY - fontSize, fontSize };
  return (
    <G>
      <Line x1={plot.left} x2={plot.right} y1={goalY} y2={goalY} stroke={colors.warning} strokeDasharray="4 4" />
      {/* An outline in the card's colour keeps the label legible where the series crosses it. */}
      <ChartText {...labelProps} stroke={colors.card} strokeWidth={5} strokeLinejoin="round">
        {label}
      </ChartText>
      <ChartText {...labelProps} fill={tones.warning.text}>
        {label}
      </ChartText>
    </G>
  );
}
