import { Readable } from 'node:stream';
import { reportRoutes } from '@mesura/domain/reports';
import { recordAuditEntry } from '../audit/auditEntries';
import { implementRoute } from '../http/endpoint';
import { ApiError, type ErrorDefinition } from '../http/errors';
import { buildFileName } from '../http/fileName';
import { lockPatient } from '../patients/patientAccess';
import { generateReportCsv } from './csv/generateReportCsv';
import { getReportTitle } from './describeReport';
import { loadReport } from './loadReport';

// Not `no_access`, on which the app removes the patient's own file from its cache.
const PRIVATE_SECTION: ErrorDefinition = {
  status: 403,
  code: 'private_section',
  message: {
    en: 'Only your nutritionist can export this section.',
    es: 'Solo tu nutricionista puede exportar esta sección.',
  },
};

export const reportEndpoints = [
  implementRoute(reportRoutes.get, async ({ db, taskPool, caller, params, query, language, now }) => {
    const { format, from, to, sections, paper, separator } = query;
    if (caller.role !== 'nutritionist' && sections.includes('visitNotes')) {
      throw new ApiError(PRIVATE_SECTION);
    }
    const report = await loadReport(db, {
      patientId: params.id,
      sectionNames: sections,
      range: { from, to },
      language: query.language ?? language,
      now,
    });
    await db.transaction().execute(async (transaction) => {
      // Checks access again, in case the file was transferred while it was being read.
      await lockPatient(transaction, caller, params.id);
      await recordAuditEntry(transaction, { patientId: params.id, actor: caller, action: 'exported', at: now });
    });

    const fileName = buildFileName([getReportTitle(report), report.patient.name, report.letterhead.date], format);
    if (format === 'csv') {
      const content = Readable.from(generateReportCsv(db, report, separator), { objectMode: false });
      return { fileName, contentType: 'text/csv; charset=utf-8', content };
    }
    const content = await taskPool.run('renderReportPdf', { report, paper });
    return { fileName, contentType: 'application/pdf', content };
  }),
];
