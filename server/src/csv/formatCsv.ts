import type { CsvSeparator } from '@mesura/domain/reports';
import { stringify } from 'csv-stringify/sync';
import type { CsvRow } from './csvTable';

/** Without it at the start of a file, Excel decodes UTF-8 as the system's legacy code page. */
export const BYTE_ORDER_MARK = '\ufeff';

const DIALECTS = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
};

/** Text, but not a decimal number, with a character that Excel takes for a separator in some region. */
const TEXT_WITH_SEPARATOR = /^(?!-?\d+,\d+$).*[,;\t]/s;

/** Formats `rows` for Excel. A string that could start a formula gets a leading apostrophe; a number never does. */
export function formatCsv(rows: CsvRow[], separator: CsvSeparator): string {
  const { delimiter, decimalMark } = DIALECTS[separator];
  return stringify(rows, {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: TEXT_WITH_SEPARATOR,
    quote_record_delimiter: true,
    cast: { number: (value) => String(value).replace('.', decimalMark) },
  });
}
