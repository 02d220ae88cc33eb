import type { Measurement } from '@mesura/domain/measurements';
import { useState } from 'react';
import { Button, Deferred, EmptyState, QueryView, ScrollContent, TabToolbar } from '../../components';
import { useGoals } from '../../hooks/useGoals';
import { useIsWide } from '../../hooks/useIsWide';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useTranslation } from '../../i18n/LanguageProvider';
import { ImportScaleButton } from '../Import';
import { PrintMatrixButton } from '../Reports/PrintMatrixButton';
import { ChartCard } from './ChartCard';
import { IndicatorsCard } from './IndicatorsCard';
import { MatrixCard } from './MatrixCard';
import { MeasurementHistoryCard } from './MeasurementHistoryCard';
import { MeasurementSheet } from './MeasurementSheet';
import { MetricTiles } from './MetricTiles';

export function Measurements() {
  const { t } = useTranslation();
  const patientId = usePatientId();
  const isWide = useIsWide();
  const guardWrite = useWriteGuard();
  const measurementsQuery = useMeasurements(patientId);
  const { data: goals = [] } = useGoals(patientId);
  const [editor, setEditor] = useState<{ measurement?: Measurement }>();
  const addButton = <Button icon="plus" label={t('measurements.add')} {...guardWrite(() => setEditor({}))} />;

  function renderMeasurements(measurements: Measurement[]) {
    if (measurements.length === 0) {
      return (
        <EmptyState icon="scale-bathroom" title={t('measurements.emptyTitle')} message={t('measurements.emptyMessage')}>
          {addButton}
          <ImportScaleButton />
        </EmptyState>
      );
    }
    return (
      <>
        {isWide && (
          <TabToolbar
            action={
              <>
                <ImportScaleButton />
                {addButton}
              </>
            }
          />
        )}
        <MetricTiles measurements={measurements} />
        <ChartCard measurements={measurements} goals={goals} />
        {!isWide && addButton}
        <Deferred>
          <MatrixCard action={<PrintMatrixButton />} />
          <IndicatorsCard measurements={measurements} />
          <MeasurementHistoryCard
            measurements={measurements}
            getRowAction={(measurement) => guardWrite(() => setEditor({ measurement }))}
          />
          {!isWide && <ImportScaleButton />}
        </Deferred>
      </>
    );
  }

  return (
    <ScrollContent>
      <QueryView query={measurementsQuery}>{renderMeasurements}</QueryView>
      {editor && measurementsQuery.data && (
        <MeasurementSheet
          measurement={editor.measurement}
          measurements={measurementsQuery.data}
          onClose={() => setEditor(undefined)}
        />
      )}
    </ScrollContent>
  );
}
