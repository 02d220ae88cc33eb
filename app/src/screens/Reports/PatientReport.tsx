import { Screen, ScreenHeader, ScrollContent } from '../../components';
import { useTranslation } from '../../i18n/LanguageProvider';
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
