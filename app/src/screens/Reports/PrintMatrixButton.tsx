import { reportRoutes } from '@mesura/domain/reports';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Button } from '../../components';
import { useExportDefaults } from '../../hooks/useExportDefaults';
import { useFileActions } from '../../hooks/useFileActions';
import { usePatientId } from '../../hooks/usePatientId';

export function PrintMatrixButton() {
  const { t } = useTranslation();
  const params = { id: usePatientId() };
  const isOffline = useIsOffline();
  const { printFile } = useFileActions();
  const { getPdfOptions } = useExportDefaults();
  return (
    <Button
      variant="text"
      icon="printer"
      label={t('reports.print')}
      aria-label={t('reports.printMatrix')}
      disabled={isOffline}
      onPress={() => printFile(reportRoutes.get, { params, query: { ...getPdfOptions(), sections: 'matrix' } })}
    />
  );
}
