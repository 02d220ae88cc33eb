import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ApiError } from '../../http/errors';
import { defineQuoteError, TOO_MANY_CELLS, TOO_MANY_COLUMNS, TOO_MANY_ROWS, UNREADABLE_FILE } from '../errors';
import { MAX_CELL_COUNT, MAX_COLUMN_COUNT } from '../limits';
import { findHeaderIndex } from '../parsing/headers';
import { createStringInterner, MAX_SHEET_ROW_COUNT, type SheetRow } from './sheet';

const SAMPLE_LENGTH = 16 * 1024;

/** A PDF, or a control character other than a tab in the first line. */
const BINARY_CONTENT = /^%PDF|^.{0,200}[^\P{Cc}\t\n]/u;

/** The apostrophe with which an export keeps a spreadsheet from evaluating a cell. */
const FORMULA_ESCAPE = /^'(?=[=+\-@＝＋－＠])/;

/** The encodings that spreadsheets save. Given more candidates, a detector misreads a short list of names. */
const SPREADSHEET_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];

/** Papa Parse is shown the header line alone: on the whole text, a title and decimal commas make it choose the comma. */
function detectDelimiter(text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n').filter(Boolean);
  const headerLine = lines[findHeaderIndex(lines.map((line) => line.split(/[,;|\t]/)))] ?? '';
  return Papa.parse(headerLine).meta.delimiter;
}

function countSeparators(text: string, delimiter: string): number {
  let separatorCount = 0;
  for (const character of text) {
    if (character === delimiter || character === '\n') {
      separatorCount += 1;
    }
  }
  return separatorCount;
}

export function readCsv(bytes: Uint8Array): SheetRow[] {
  const encoding = chardet.analyse(bytes).find(({ name }) => SPREADSHEET_ENCODINGS.includes(name))?.name;
  if (!encoding) {
    throw new ApiError(UNREADABLE_FILE);
  }
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/\r\n?/g, '\n');
  if (BINARY_CONTENT.test(text)) {
    throw new ApiError(UNREADABLE_FILE);
  }
  const delimiter = detectDelimiter(text);
  if (countSeparators(text, delimiter) > MAX_CELL_COUNT) {
    throw new ApiError(TOO_MANY_CELLS);
  }

  const rows: SheetRow[] = [];
  const internString = createStringInterner();
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    // The fast mode splits the whole text into lines before `step` can refuse it.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ApiError(defineQuoteError(rowNumber));
      }
      if (data.length > MAX_COLUMN_COUNT) {
        throw new ApiError(TOO_MANY_COLUMNS);
      }
      if (rows.length > MAX_SHEET_ROW_COUNT) {
        throw new ApiError(TOO_MANY_ROWS);
      }
      const cells = data.map((cell) => internString(cell.trim().replace(FORMULA_ESCAPE, '')));
      if (cells.some(Boolean)) {
        rows.push({ number: rowNumber, cells });
      }
    },
  });
  return rows;
}
