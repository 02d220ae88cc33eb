import { type ReportFormValues, reportRoutes } from '@mesura/domain/reports';
import { useExportDefaults } from './useExportDefaults';
import { useFileActions } from './useFileActions';

const PRACTICE_EXPORT_TIMEOUT_MS = 10 * 60_000;

export function useReportActions(patientId: string) {
  const { printFile, shareFile } = useFileActions();
  const { getPdfOptions } = useExportDefaults();
  const params = { id: patientId };
  return {
    createReport({ output, sections, ...options }: ReportFormValues): Promise<void> {
      const query = { ...options, sections: sections.join(',') };
      return output === 'print'
        ? printFile(reportRoutes.get, { params, query })
        : shareFile(reportRoutes.get, { params, query: { ...query, format: output } });
    },
    printMatrix: () => printFile(reportRoutes.get, { params, query: { ...getPdfOptions(), sections: 'matrix' } }),
  };
}

export function useExportPractice(): () => Promise<void> {
  const { shareFile } = useFileActions();
  const { getCsvOptions } = useExportDefaults();
  return () => shareFile(reportRoutes.exportPractice, { query: getCsvOptions() }, PRACTICE_EXPORT_TIMEOUT_MS);
}
