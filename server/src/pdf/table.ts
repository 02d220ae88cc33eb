import { drawAcrossPages, drawRule, ensureSpace, type Pdf } from './page';
import { drawText, measureTextHeight } from './text';
import { PDF_COLORS, type TextStyle } from './theme';

const PADDING = { horizontal: 4, top: 4, bottom: 2 };

/** The part of a row taller than a page that must fit on the page where the row starts. */
const MIN_ROW_HEIGHT = 20;

export interface TableColumn {
  /** A table whose columns have no header has no header row. */
  header?: string;
  /** Columns without a width share the remaining width equally. */
  width?: number;
  align?: 'left' | 'right';
}

/** `caption` is a second, smaller line. */
export type TableCell = string | { text: string; style?: TextStyle; caption?: string };

export interface Table {
  columns: TableColumn[];
  rows: TableCell[][];
}

function layOutColumns(pdf: Pdf, columns: TableColumn[]) {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const flexibleWidth = (pdf.width - fixedWidth) / columns.filter(({ width }) => width === undefined).length;
  let nextX = pdf.left;
  return columns.map(({ width = flexibleWidth, align }) => {
    const x = nextX + PADDING.horizontal;
    nextX += width;
    return { x, width: width - 2 * PADDING.horizontal, align };
  });
}

function layOutRow(pdf: Pdf, boxes: ReturnType<typeof layOutColumns>, row: TableCell[]) {
  const cells = boxes.map((box, columnIndex) => {
    const cell = row[columnIndex] ?? '';
    const { text, style, caption } = typeof cell === 'string' ? { text: cell } : cell;
    const captionHeight = caption ? measureTextHeight(pdf, caption, box.width, 'caption') : 0;
    return { box, text, style, caption, height: measureTextHeight(pdf, text, box.width, style) + captionHeight };
  });
  return { cells, height: PADDING.top + Math.max(...cells.map(({ height }) => height)) + PADDING.bottom };
}

function drawRow(pdf: Pdf, { cells, height }: ReturnType<typeof layOutRow>): void {
  const { document } = pdf;
  const { page, y: top } = document;
  const exceedsPage = top + height > page.maxY();
  // The tallest cell goes last when it continues on the next page, so that the other cells stay on this one.
  const orderedCells = exceedsPage ? cells.toSorted((first, second) => first.height - second.height) : cells;
  for (const { box, text, style, caption } of orderedCells) {
    drawText(pdf, text, { ...box, y: document.page === page ? top + PADDING.top : document.y, style });
    if (caption) {
      drawText(pdf, caption, { ...box, y: document.y, style: 'caption' });
    }
  }
  document.y = document.page === page ? top + height : document.y + PADDING.bottom;
  drawRule(pdf, document.y);
}

/** Draws a table that repeats its header on each page. Unlike pdfkit's table, it never clips a row. */
export function drawTable(pdf: Pdf, { columns, rows }: Table): void {
  const { document } = pdf;
  const boxes = layOutColumns(pdf, columns);
  const headerCells = columns.map(({ header = '' }) => ({ text: header, style: 'label' as const }));
  const headerRow = layOutRow(pdf, boxes, headerCells);

  function drawHeader() {
    if (columns.some(({ header }) => header)) {
      document.rect(pdf.left, document.y, pdf.width, headerRow.height).fill(PDF_COLORS.accentFill);
      drawRow(pdf, headerRow);
    }
  }

  ensureSpace(pdf, headerRow.height + MIN_ROW_HEIGHT);
  ensureSpace(pdf, headerRow.height + layOutRow(pdf, boxes, rows[0] ?? []).height);
  drawHeader();
  drawAcrossPages(pdf, drawHeader, () => {
    for (const cells of rows) {
      const row = layOutRow(pdf, boxes, cells);
      ensureSpace(pdf, MIN_ROW_HEIGHT);
      ensureSpace(pdf, row.height);
      drawRow(pdf, row);
    }
  });
  document.y += 6;
}
