import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';

export const PatientIdContext = createContext<string | null>(null);

/** Returns the id of the record on screen: the open profile for a nutritionist, their own record for a patient. */
export function usePatientId(): string {
  return useRequiredContext(PatientIdContext, 'PatientIdContext');
}
