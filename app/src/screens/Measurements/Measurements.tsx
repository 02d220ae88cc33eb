import type { Measurement } from '@mesura/domain/measurements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, ScrollContent } from '../../components';
import { TabToolbar } from '../../components/TabToolbar';
import { useIsWide } from '../../hooks/useIsWide';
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
  const isWide = useIsWide();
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
              {isWide && (
                <TabToolbar
                  action={
                    <>
                      <ImportScaleButton />
                      <AddMeasurementButton />
                    </>
                  }
                />
              )}
              <MetricTiles measurements={measurements} />
              <ChartCard measurements={measurements} />
              {!isWide && <AddMeasurementButton />}
              <MatrixCard action={<PrintMatrixButton />} />
              <IndicatorsCard measurements={measurements} />
              <MeasurementHistoryCard
                measurements={measurements}
                getRowAction={(measurement) => guardWrite(() => setEditedMeasurement(measurement))}
              />
              {!isWide && <ImportScaleButton />}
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
