import { Columns, Form } from '../../components';
import { OutputCard } from './OutputCard';
import { PeriodCard } from './PeriodCard';
import { SectionsCard } from './SectionsCard';
import { useReportForm } from './useReportForm';

export function ReportForm() {
  const form = useReportForm();
  return (
    <Form form={form}>
      <OutputCard form={form} />
      <Columns minWidth={340}>
        <PeriodCard form={form} />
        <SectionsCard form={form} />
      </Columns>
    </Form>
  );
}
