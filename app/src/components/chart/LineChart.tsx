import { buildLineChart, findNearestPoint } from '@mesura/domain/charts';
import type { DatedValue } from '@mesura/domain/measurements';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { layoutStyles } from '../../constants/layoutStyles';
import { colors, typography } from '../../constants/theme';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useLanguage } from '../../i18n/LanguageProvider';
import { AppText } from '../AppText';
import { ChartAxes } from './ChartAxes';
import { useChartFontScale } from './ChartText';
import { GoalLine } from './GoalLine';

const HEIGHT = 190;

interface LineChartProps {
  title: string;
  /** The text equivalent of the drawing. */
  summary: string;
  values: readonly DatedValue[];
  goal?: { value: number; label: string };
  describeValue(value: DatedValue): string;
}

/** A time series. Beside its title it reads out the latest value, or the one under the finger or the pointer. */
export function LineChart({ title, summary, values, goal, describeValue }: LineChartProps) {
  const language = useLanguage();
  const fontSize = typography.caption.fontSize * useChartFontScale();
  const { width, onLayout } = useLayoutWidth();
  const [pointerX, setPointerX] = useState<number | null>(null);
  const goalValue = goal?.value;
  const chart = useMemo(
    () => (width > 0 ? buildLineChart({ values, goalValue, width, height: HEIGHT, fontSize, language }) : null),
    [values, goalValue, width, fontSize, language],
  );
  const selectedPoint = chart && pointerX !== null ? findNearestPoint(chart, pointerX) : undefined;
  const describedValue = selectedPoint ?? values.at(-1);

  return (
    <View>
      <View style={[layoutStyles.wrappingRow, styles.titleRow]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color="secondary">
          {describedValue && describeValue(describedValue)}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
        onResponderMove={({ nativeEvent }) => setPointerX(nativeEvent.locationX)}
        onPointerMove={({ nativeEvent }) => setPointerX(nativeEvent.offsetX)}
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setPointerX(null)}
        style={styles.canvas}
      >
        {chart && (
          <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
            <ChartAxes chart={chart} fontSize={fontSize} />
            <Path d={chart.path} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
            {goal && <GoalLine chart={chart} label={goal.label} fontSize={fontSize} />}
            {chart.markers.map(({ date, x, y }) => (
              <Circle key={date} cx={x} cy={y} r={4} fill={colors.card} stroke={colors.accent} strokeWidth={2} />
            ))}
            {selectedPoint && (
              <G transform={`translate(${selectedPoint.x} 0)`}>
                <Line y1={chart.plot.top} y2={chart.plot.bottom} stroke={colors.strongBorder} />
                <Circle cy={selectedPoint.y} r={6} fill={colors.accent} />
              </G>
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  // "box-only" makes event coordinates relative to the canvas rather than to a shape in it.
  canvas: { height: HEIGHT, pointerEvents: 'box-only' },
});
