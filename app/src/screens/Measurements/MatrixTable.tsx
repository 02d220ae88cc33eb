import { formatDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import {
  buildProgressMatrix,
  formatMatrixCell,
  formatMetricLabel,
  type MatrixRow,
  type Measurement,
} from '@mesura/domain/measurements';
import { useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components';
import { useChartFontScale } from '../../components/chart/ChartText';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';
import { MatrixGrid, MIN_COLUMN_WIDTH, ROW_HEIGHT } from './MatrixGrid';
import { styles } from './styles';

function describeRow({ metric, cells }: MatrixRow, language: Language): string {
  const cellTexts = cells
    .filter(({ value }) => value !== null)
    .map((cell) => {
      const { value, change } = formatMatrixCell(cell, language);
      return `${formatDate(cell.date, language)}: ${value}${change && ` (${change})`}`;
    });
  return [formatMetricLabel(metric, language), ...cellTexts].join('; ');
}

/** The metric column stays put while the dates scroll, and reads out its whole row to a screen reader. */
export function MatrixTable({ measurements }: { measurements: Measurement[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const fontScale = useChartFontScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, onLayout } = useLayoutWidth();
  const matrix = useMemo(() => buildProgressMatrix(measurements), [measurements]);
  const rowHeight = ROW_HEIGHT * fontScale;
  const isScrollable = width > 0 && matrix.dates.length * MIN_COLUMN_WIDTH * fontScale > width;
  return (
    <>
      <View style={styles.matrix}>
        <View style={[styles.matrixLabels, { paddingTop: rowHeight }]}>
          {matrix.rows.map((row) => (
            <View
              key={row.metric}
              accessible
              role="img"
              aria-label={describeRow(row, language)}
              style={[styles.matrixLabel, { height: rowHeight }]}
            >
              <AppText
                variant="small"
                color="secondary"
                numberOfLines={2}
                maxFontSizeMultiplier={Math.max(1, fontScale)}
              >
                {formatMetricLabel(row.metric, language)}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          persistentScrollbar
          indicatorStyle="white"
          tabIndex={0}
          onLayout={onLayout}
          onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
          style={layoutStyles.fill}
        >
          {width > 0 && <MatrixGrid matrix={matrix} minWidth={width} fontScale={fontScale} language={language} />}
        </ScrollView>
      </View>
      <AppText variant="caption" color="muted">
        {t('measurements.matrixLegend')}
        {isScrollable && ` ${t('measurements.matrixScrollHint')}`}
      </AppText>
    </>
  );
}
