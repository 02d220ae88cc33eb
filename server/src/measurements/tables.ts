import type { CalendarDate, Instant } from '@mesura/domain/dates';
import type { Measurement } from '@mesura/domain/measurements';
import type { Generated } from 'kysely';

export interface MeasurementTables {
  measurements: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    date: CalendarDate;
    weightKg: number;
    heightCm: number;
    waistCm: number | null;
    hipCm: number | null;
    bodyFatPct: number | null;
    bmi: number;
    source: Generated<Measurement['source']>;
    recordedAt: Generated<Instant>;
  };
}
