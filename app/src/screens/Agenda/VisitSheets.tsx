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

export interface SheetOpener {
  onOpenSheet(sheet: VisitSheet): void;
}

/** Renders the open sheet. Opening another one replaces it. */
export function VisitSheets({ sheet, onChange }: { sheet?: VisitSheet; onChange(sheet?: VisitSheet): void }) {
  const close = () => onChange(undefined);
  switch (sheet?.kind) {
    case 'actions':
      return <VisitActionSheet appointment={sheet.appointment} onOpenSheet={onChange} onClose={close} />;
    case 'finish':
      return <FinishVisitSheet appointment={sheet.appointment} onClose={close} />;
    case 'editor':
      return <AppointmentEditor {...sheet} onClose={close} />;
    case 'unmarked':
      return <UnmarkedVisitsSheet onOpenSheet={onChange} onClose={close} />;
    default:
      return null;
  }
}
