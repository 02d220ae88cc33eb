import type { ReactNode } from 'react';
import { AppText, Card, QueryView } from '../../components';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { MatrixTable } from './MatrixTable';

/** The progress matrix of the patient on screen. `action` is shown once there is a measurement. */
export function MatrixCard({ action }: { action?: ReactNode }) {
  const { t } = useTranslation();
  const measurementsQuery = useMeasurements(usePatientId());
  return (
    <Card title={t('measurements.matrix')} action={measurementsQuery.data?.length ? action : undefined}>
      <QueryView query={measurementsQuery}>
        {(measurements) =>
          measurements.length > 0 ? (
            <MatrixTable measurements={measurements} />
          ) : (
            <AppText variant="small" color="secondary">
              {t('measurements.matrixEmpty')}
            </AppText>
          )
        }
      </QueryView>
    </Card>
  );
}
