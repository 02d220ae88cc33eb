import { ScrollContent } from '../../components';
import { MatrixCard } from '../Measurements';
import { PrintMatrixButton } from './PrintMatrixButton';
import { ReportForm } from './ReportForm';

export function Reports() {
  return (
    <ScrollContent>
      <ReportForm />
      <MatrixCard action={<PrintMatrixButton />} />
    </ScrollContent>
  );
}
