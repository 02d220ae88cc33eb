import { PatientIdContext } from '../../hooks/usePatientId';
import type { RootScreenProps } from '../../navigation/types';
import { DraftLoader } from './DraftLoader';

export function PlanEditor({ route }: RootScreenProps<'PlanEditor'>) {
  const { patientId } = route.params;
  return (
    <PatientIdContext key={patientId} value={patientId}>
      <DraftLoader />
    </PatientIdContext>
  );
}
