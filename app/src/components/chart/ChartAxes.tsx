import type { LineChartGeometry } from '@mesura/domain/charts';
import { G, Line } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import { ChartText } from './ChartText';

export function ChartAxes({ chart, fontSize }: { chart: LineChartGeometry; fontSize: number }) {
  const { plot, valueTicks, dateTicks } = chart;
  return (
    <G>
      {valueTicks.map(({ position, label }) => (
        <G key={position}>
          <Line x1={plot.left} x2={plot.right} y1={position} y2={position} stroke={colors.divider} />
          <ChartText x={plot.left - spacing.xs} y={position} fontSize={fontSize} textAnchor="end">
            {label}
          </ChartText>
        </G>
      ))}
      {dateTicks.map(({ position, label }) => (
        <ChartText key={position} x={position} y={plot.bottom + 1.6 * fontSize} fontSize={fontSize} textAnchor="middle">
          {label}
        </ChartText>
      ))}
    </G>
  );
}
