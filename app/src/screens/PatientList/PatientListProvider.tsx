import { createContext, type PropsWithChildren, useMemo, useState } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { InviteSheet } from './InviteSheet';

export const PATIENT_FILTERS = ['current', 'attention', 'archived'] as const;

type PatientFilter = (typeof PATIENT_FILTERS)[number];

interface PatientListState {
  selectedFilter: PatientFilter;
  setSelectedFilter(filter: PatientFilter): void;
  openInviteSheet(): void;
}

const PatientListContext = createContext<PatientListState | null>(null);

/** Holds the filter and the invite sheet above both layouts of the list, so that rotating a tablet keeps them. */
export function PatientListProvider({ children }: PropsWithChildren) {
  const [selectedFilter, setSelectedFilter] = useState<PatientFilter>('current');
  const [isInviting, setIsInviting] = useState(false);
  const state = useMemo(
    () => ({ selectedFilter, setSelectedFilter, openInviteSheet: () => setIsInviting(true) }),
    [selectedFilter],
  );
  return (
    <PatientListContext value={state}>
      {children}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </PatientListContext>
  );
}

export function usePatientListState(): PatientListState {
  return useRequiredContext(PatientListContext, 'PatientListProvider');
}
