import { Card, EmptyState, QueryView } from '../../components';
import { useGoals } from '../../hooks/useGoals';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useTranslation } from '../../i18n/LanguageProvider';
import { ChartCard } from '../Measurements/ChartCard';
import { IndicatorsCard } from '../Measurements/IndicatorsCard';
import { MatrixCard } from '../Measurements/MatrixCard';
import { MeasurementHistoryCard } from '../Measurements/MeasurementHistoryCard';
import { MetricTiles } from '../Measurements/MetricTiles';
import { PrintMatrixButton } from '../Reports/PrintMatrixButton';

export function ProgressSection() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const measurementsQuery = useMeasurements(patientId);
  const { data: goals = [] } = useGoals(patientId);
  return (
    <QueryView query={measurementsQuery}>
      {(measurements) =>
        measurements.length === 0 ? (
          <Card>
            <EmptyState icon="chart-line" title={t('measurements.emptyTitle')} message={t('myFile.noMeasurements')} />
          </Card>
        ) : (
          <>
            <MetricTiles measurements={measurements} />
            <ChartCard measurements={measurements} goals={goals} />
            <MatrixCard action={<PrintMatrixButton />} />
            <IndicatorsCard measurements={measurements} />
            <MeasurementHistoryCard measurements={measurements} />
          </>
        )
      }
    </QueryView>
  );
}
