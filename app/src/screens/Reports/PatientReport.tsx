import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, ScrollContent } from '../../components';
import { ReportForm } from './ReportForm';

export function PatientReport() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader hasBackButton title={t('reports.patientTitle')} />}>
      <ScrollContent>
        <ReportForm />
      </ScrollContent>
    </Screen>
  );
}
