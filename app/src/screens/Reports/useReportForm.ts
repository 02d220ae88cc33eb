import { reportFormSchema, SHARED_SECTIONS } from '@mesura/domain/reports';
import { useState } from 'react';
import { useSchemaForm } from '../../components';
import { useExportDefaults } from '../../hooks/useExportDefaults';
import { usePatientId } from '../../hooks/usePatientId';
import { useReportActions } from '../../hooks/useReports';

export interface ReportFormProps {
  form: ReturnType<typeof useReportForm>;
}

export function useReportForm() {
  const { createReport } = useReportActions(usePatientId());
  const { getPdfOptions, getCsvOptions } = useExportDefaults();
  const [formatOptions] = useState(() => ({ ...getPdfOptions(), ...getCsvOptions() }));
  return useSchemaForm({
    schema: reportFormSchema,
    defaultValues: { ...formatOptions, from: null, to: null, sections: [...SHARED_SECTIONS], output: 'pdf' },
    onSubmit: createReport,
  });
}
