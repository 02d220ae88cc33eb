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

/** A group header is shaded. It and the rows up to the next group header stay on one page. */
export type TableRow = TableCell[] | { groupHeader: TableCell[] };

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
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

function layOutRow(pdf: Pdf, boxes: ReturnType<typeof layOutColumns>, row: TableRow) {
  const isGroupHeader = !Array.isArray(row);
  const cells = boxes.map((box, columnIndex) => {
    const cell = (isGroupHeader ? row.groupHeader : row)[columnIndex] ?? '';
    const { text, style, caption } = typeof cell === 'string' ? { text: cell } : cell;
    const captionHeight = caption ? measureTextHeight(pdf, caption, box.width, 'caption') : 0;
    const height = measureTextHeight(pdf, text, box.width, style) + captionHeight;
    return { box, text, style, caption, height };
  });
  const height = PADDING.top + Math.max(...cells.map((cell) => cell.height)) + PADDING.bottom;
  return { cells, height, isGroupHeader };
}

type RowLayout = ReturnType<typeof layOutRow>;

/** Returns the group that starts at `index`, or that row alone when it is not a group header. */
function listUnbrokenRows(rows: RowLayout[], index: number): RowLayout[] {
  if (!rows[index]?.isGroupHeader) {
    return rows.slice(index, index + 1);
  }
  const nextGroupIndex = rows.findIndex((row, rowIndex) => rowIndex > index && row.isGroupHeader);
  return rows.slice(index, nextGroupIndex === -1 ? undefined : nextGroupIndex);
}

/** Starts a new page unless `rows` fit on the current one. */
function ensureSpaceForRows(pdf: Pdf, rows: RowLayout[]): void {
  ensureSpace(pdf, Math.min(rows.length, 3) * MIN_ROW_HEIGHT);
  ensureSpace(
    pdf,
    rows.reduce((sum, { height }) => sum + height, 0),
  );
}

function drawRow(pdf: Pdf, { cells, height }: RowLayout, fillColor?: string): void {
  const { document } = pdf;
  const { page, y: top } = document;
  if (fillColor) {
    document.rect(pdf.left, top, pdf.width, height).fill(fillColor);
  }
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
  const bodyRows = rows.map((row) => layOutRow(pdf, boxes, row));

  function drawHeader() {
    if (columns.some(({ header }) => header)) {
      drawRow(pdf, headerRow, PDF_COLORS.accentFill);
    }
  }

  ensureSpaceForRows(pdf, [headerRow, ...listUnbrokenRows(bodyRows, 0)]);
  drawHeader();
  drawAcrossPages(pdf, drawHeader, () => {
    for (const [index, row] of bodyRows.entries()) {
      ensureSpaceForRows(pdf, listUnbrokenRows(bodyRows, index));
      drawRow(pdf, row, row.isGroupHeader ? PDF_COLORS.neutralFill : undefined);
    }
  });
  document.y += 6;
}
