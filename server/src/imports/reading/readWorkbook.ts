import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../http/errors';
import { TOO_MANY_CELLS, TOO_MANY_COLUMNS, TOO_MANY_ROWS, UNREADABLE_FILE } from '../errors';
import { MAX_CELL_COUNT, MAX_COLUMN_COUNT } from '../limits';
import { createStringInterner, MAX_SHEET_ROW_COUNT, type Sheet } from './sheet';

const EXCEL_SIGNIFICANT_DIGITS = 15;

/** An empty row takes about as much memory as this many cells. */
const MIN_ROW_WIDTH = 4;

/** The start tag of a row or a cell: the column letters and row number of its address, and a slash if it is empty. */
const ADDRESSED_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]{0,400}?\br=["']([^\d"'<>]*)([^"'<>]*)["'][^<>]{0,400}?(\/?)>/g;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the size of the grid that read-excel-file allocates for `xml`, which one distant cell can make huge. */
function measureGrid(xml: Buffer): number {
  let rowCount = 0;
  let columnCount = MIN_ROW_WIDTH;
  for (const [, letters = '', digits, emptyMarker] of xml.toString().matchAll(ADDRESSED_TAG)) {
    const rowNumber = Number(digits) || 0;
    rowCount = Math.max(rowCount, rowNumber);
    if (letters && !emptyMarker) {
      columnCount = Math.max(columnCount, parseColumnLetters(letters));
      if (rowNumber > MAX_SHEET_ROW_COUNT) {
        throw new ApiError(TOO_MANY_ROWS);
      }
    }
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ApiError(TOO_MANY_COLUMNS);
  }
  return rowCount * columnCount;
}

/** read-excel-file returns an error cell as empty. Typed as a string, the cell keeps its text, such as "#REF!". */
function retypeErrorCells(xml: Buffer): Buffer {
  return xml.includes(' t="e"') ? Buffer.from(xml.toString().replaceAll(' t="e"', ' t="str"')) : xml;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    // The UTC fields hold the date and time that the sheet shows. `toJSON` returns null for an invalid date.
    return value.toJSON()?.slice(0, 19).replace('T00:00:00', '') ?? String(value);
  }
  return String(typeof value === 'number' ? Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)) : (value ?? ''));
}

/** Reads the worksheets of a workbook from its unpacked `entries`. */
export async function readWorkbook(entries: Map<string, Buffer>): Promise<Sheet[]> {
  if ([...entries.values()].reduce((cellCount, xml) => cellCount + measureGrid(xml), 0) > MAX_CELL_COUNT) {
    throw new ApiError(TOO_MANY_CELLS);
  }
  // read-excel-file takes only a zip, and would unpack the uploaded one without a size limit.
  const checkedEntries = Object.fromEntries([...entries].map(([name, xml]) => [name, retypeErrorCells(xml)]));
  const worksheets = await readExcelFile(zipSync(checkedEntries, { level: 0 })).catch(() => {
    throw new ApiError(UNREADABLE_FILE);
  });
  const internString = createStringInterner();
  return worksheets.map(({ sheet, data = [] }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ number: index + 1, cells: values.map((value) => internString(formatCell(value))) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
}
