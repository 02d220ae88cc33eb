import type { Appointment } from '@mesura/domain/appointments';
import type { CalendarDate } from '@mesura/domain/dates';
import type { ClockTime } from '@mesura/domain/practices';
import { AppointmentEditor } from '../AppointmentEditor';
import { FinishVisitSheet } from '../FinishVisit';
import { UnmarkedVisitsSheet } from './UnmarkedVisits';
import { VisitActionSheet } from './VisitActionSheet';

export type VisitSheet =
  | { kind: 'actions' | 'finish'; appointment: Appointment }
  | { kind: 'editor'; appointment?: Appointment; date?: CalendarDate; time?: ClockTime }
  | { kind: 'unmarked' };

export interface OpenSheetProps {
  onOpenSheet(sheet: VisitSheet): void;
}

/** Renders the open sheet. Opening another one replaces it. */
export function VisitSheets({ sheet, onChange }: { sheet?: VisitSheet; onChange(sheet?: VisitSheet): void }) {
  const closeSheet = () => onChange(undefined);
  switch (sheet?.kind) {
    case 'actions':
      return <VisitActionSheet appointment={sheet.appointment} onOpenSheet={onChange} onClose={closeSheet} />;
    case 'finish':
      return <FinishVisitSheet appointment={sheet.appointment} onClose={closeSheet} />;
    case 'editor':
      return <AppointmentEditor {...sheet} onClose={closeSheet} />;
    case 'unmarked':
      return <UnmarkedVisitsSheet onOpenSheet={onChange} onClose={closeSheet} />;
    default:
      return null;
  }
}
