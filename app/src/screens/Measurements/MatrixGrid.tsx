import { formatDate } from '@mesura/domain/dates';
import type { Language } from '@mesura/domain/language';
import { formatMatrixCell, type ProgressMatrix } from '@mesura/domain/measurements';
import { Fragment, memo } from 'react';
import Svg, { G, Line } from 'react-native-svg';
import { ChartText } from '../../components/chart/ChartText';
import { colors, spacing, typography } from '../../constants/theme';

export const ROW_HEIGHT = 46;
export const MIN_COLUMN_WIDTH = 60;

const TEXT_Y = 16;
const CAPTION_Y = 33;

interface GridRowProps {
  rowIndex: number;
  columnWidth: number;
  color: string;
  cells: { text: string; caption: string }[];
}

function GridRow({ rowIndex, columnWidth, color, cells }: GridRowProps) {
  return (
    <G transform={`translate(0 ${rowIndex * ROW_HEIGHT})`}>
      {rowIndex > 0 && <Line x2={cells.length * columnWidth} y1={0.5} y2={0.5} stroke={colors.divider} />}
      {cells.map(({ text, caption }, columnIndex) => {
        const x = (columnIndex + 1) * columnWidth - spacing.xs;
        return (
          <Fragment key={columnIndex}>
            <ChartText x={x} y={TEXT_Y} fontSize={typography.small.fontSize} textAnchor="end" fill={color}>
              {text}
            </ChartText>
            <ChartText x={x} y={CAPTION_Y} fontSize={typography.caption.fontSize} textAnchor="end">
              {caption}
            </ChartText>
          </Fragment>
        );
      })}
    </G>
  );
}

interface MatrixGridProps {
  matrix: ProgressMatrix;
  minWidth: number;
  fontScale: number;
  language: Language;
}

export const MatrixGrid = memo(({ matrix, minWidth, fontScale, language }: MatrixGridProps) => {
  const { dates, rows } = matrix;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, minWidth / fontScale / dates.length);
  const width = columnWidth * dates.length;
  const height = ROW_HEIGHT * (rows.length + 1);
  const headerCells = dates.map((date) => ({
    text: formatDate(date, language, 'dayMonth'),
    caption: formatDate(date, language, 'year'),
  }));
  return (
    <Svg width={width * fontScale} height={height * fontScale} viewBox={`0 0 ${width} ${height}`}>
      <GridRow rowIndex={0} columnWidth={columnWidth} color={colors.secondary} cells={headerCells} />
      {rows.map(({ metric, cells }, index) => (
        <GridRow
          key={metric}
          rowIndex={index + 1}
          columnWidth={columnWidth}
          color={colors.text}
          cells={cells
            .map((cell) => formatMatrixCell(cell, language))
            .map(({ value, change }) => ({ text: value, caption: change }))}
        />
      ))}
    </Svg>
  );
});
