import { useIsOffline } from '../../api/ConnectionProvider';
import { Button } from '../../components';
import { usePatientId } from '../../hooks/usePatientId';
import { useReportActions } from '../../hooks/useReports';
import { useTranslation } from '../../i18n/LanguageProvider';

export function PrintMatrixButton() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { printMatrix } = useReportActions(usePatientId());
  return (
    <Button
      variant="text"
      icon="printer"
      label={t('reports.print')}
      aria-label={t('reports.printMatrix')}
      disabled={isOffline}
      onPress={printMatrix}
    />
  );
}
