import type { Measurement } from '@mesura/domain/measurements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, EmptyState, QueryView, ScrollContent } from '../../components';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { ImportScaleButton } from '../Import';
import { PrintMatrixButton } from '../Reports/PrintMatrixButton';
import { AddMeasurementButton } from './AddMeasurementButton';
import { ChartCard } from './ChartCard';
import { IndicatorsCard } from './IndicatorsCard';
import { MatrixCard } from './MatrixCard';
import { MeasurementHistoryCard } from './MeasurementHistoryCard';
import { MeasurementSheet } from './MeasurementSheet';
import { MetricTiles } from './MetricTiles';

export function Measurements() {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const measurementsQuery = useMeasurements(usePatientId());
  const [editedMeasurement, setEditedMeasurement] = useState<Measurement>();
  return (
    <ScrollContent>
      <QueryView query={measurementsQuery}>
        {(measurements) =>
          measurements.length === 0 ? (
            <EmptyState
              icon="scale-bathroom"
              title={t('measurements.emptyTitle')}
              message={t('measurements.emptyMessage')}
            >
              <AddMeasurementButton />
              <ImportScaleButton />
            </EmptyState>
          ) : (
            <>
              <MetricTiles measurements={measurements} />
              <ChartCard measurements={measurements} />
              <Columns minWidth={240}>
                <AddMeasurementButton />
                <ImportScaleButton />
              </Columns>
              <MatrixCard action={<PrintMatrixButton />} />
              <IndicatorsCard measurements={measurements} />
              <MeasurementHistoryCard
                measurements={measurements}
                getRowAction={(measurement) => guardWrite(() => setEditedMeasurement(measurement))}
              />
              {editedMeasurement && (
                <MeasurementSheet
                  measurement={editedMeasurement}
                  measurements={measurements}
                  onClose={() => setEditedMeasurement(undefined)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </ScrollContent>
  );
}
