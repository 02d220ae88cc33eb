import type { CalendarDate } from '@mesura/domain/dates';
import { findTargetOnDate, type PlanTarget } from '@mesura/domain/diary';
import { calculateEquationAge, type EnergyInputs } from '@mesura/domain/energy';
import { findLatestValue } from '@mesura/domain/measurements';
import { isInitialLoad } from '../../api/isInitialLoad';
import { usePracticeToday } from '../../hooks/useClock';
import { useEvaluations } from '../../hooks/useEvaluations';
import { useMeasurements } from '../../hooks/useMeasurements';
import { usePatientId } from '../../hooks/usePatientId';
import { usePatient } from '../../hooks/usePatients';
import { useTargets } from '../../hooks/useTargets';

export interface TargetSources {
  today: CalendarDate;
  fileInputs: EnergyInputs;
  measurementDate: CalendarDate | undefined;
  currentTarget: PlanTarget | undefined;
}

/** Returns what the file knows for a target, or `null` while it loads. A part that fails to load counts as missing. */
export function useTargetSources(): TargetSources | null {
  const patientId = usePatientId();
  const today = usePracticeToday();
  const queries = [
    usePatient(patientId),
    useMeasurements(patientId),
    useEvaluations(patientId),
    useTargets(patientId),
  ] as const;
  if (queries.some(isInitialLoad)) {
    return null;
  }
  const [{ data: patient }, { data: measurements = [] }, { data: evaluations = [] }, { data: targets = [] }] = queries;
  const weight = findLatestValue(measurements, 'weightKg');
  return {
    today,
    measurementDate: weight?.date,
    currentTarget: findTargetOnDate(targets, today),
    fileInputs: {
      lifeStage: 'none',
      sex: patient?.sex === 'other' ? null : patient?.sex,
      ageYears: patient?.birthDate ? calculateEquationAge(patient.birthDate, today) : null,
      weightKg: weight?.value,
      heightCm: findLatestValue(measurements, 'heightCm')?.value,
      bodyFatPct: findLatestValue(measurements, 'bodyFatPct')?.value,
      activityLevel: evaluations[0]?.habits.activityLevel,
    },
  };
}
