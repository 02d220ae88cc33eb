import type { AppointmentStatus } from '@mesura/domain/appointments';
import type { Tone } from './theme';

export const APPOINTMENT_TONES: Record<AppointmentStatus, Tone> = {
  scheduled: 'info',
  rescheduled: 'warning',
  cancelled: 'neutral',
  done: 'accent',
  noShow: 'danger',
};
