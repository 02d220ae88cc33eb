import type { Appointment } from '@mesura/domain/appointments';

export function FinishVisitSheet(_props: { appointment: Appointment; onClose(): void }) {
  return null;
}
