import { Readable } from 'node:stream';
import { getCalendarDate } from '@mesura/domain/dates';
import { type CsvSeparator, reportRoutes } from '@mesura/domain/reports';
import type { CsvTable } from '../csv/csvTable';
import { BYTE_ORDER_MARK, formatCsv } from '../csv/formatCsv';
import { implementRoute } from '../http/endpoint';
import { buildFileName } from '../http/fileName';
import { getPractice } from '../practices/queries';
import { generateZip } from './generateZip';
import { listExportTables } from './listExportTables';
import { recordPracticeExport } from './queries';

async function* generateCsvFile({ header, rowBatches }: CsvTable, separator: CsvSeparator): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsv([header], separator);
  for await (const rows of rowBatches) {
    yield formatCsv(rows, separator);
  }
}

export const practiceExportEndpoints = [
  implementRoute(reportRoutes.exportPractice, async ({ db, caller, query, language, now }) => {
    const nutritionistId = caller.userId;
    const practice = await getPractice(db, nutritionistId, now);
    const tables = await listExportTables(db, { nutritionistId, practice, language: query.language ?? language });
    await recordPracticeExport(db, caller, now);
    const entries = Object.entries(tables).map(([name, table]) => ({
      name,
      chunks: generateCsvFile(table, query.separator),
    }));
    return {
      fileName: buildFileName(['mesura', practice.practiceName, getCalendarDate(now, practice.timeZone)], 'zip'),
      contentType: 'application/zip',
      content: Readable.from(generateZip(entries), { objectMode: false }),
    };
  }),
];
