import { CHANGE_CUTOFF_HOURS, SLOT_DAY_COUNT } from '@mesura/domain/appointments';
import type { ErrorDefinition } from '../http/errors';

export const OVERLAP: ErrorDefinition = {
  status: 409,
  code: 'overlap',
  message: {
    en: 'This time overlaps another appointment. Choose a free time.',
    es: 'Esta hora se solapa con otra cita. Elige una hora libre.',
  },
};

export const OUTSIDE_WORK_HOURS: ErrorDefinition = {
  status: 422,
  code: 'outside_work_hours',
  message: {
    en: 'The whole visit must fall inside work hours, clear of breaks and time off.',
    es: 'La cita debe caber entera en el horario de trabajo, fuera de descansos y días libres.',
  },
};

export const SLOT_NOT_OFFERED: ErrorDefinition = {
  status: 422,
  code: 'slot_not_offered',
  message: {
    en: `Choose one of the free times in the next ${SLOT_DAY_COUNT} days.`,
    es: `Elige una de las horas libres de los próximos ${SLOT_DAY_COUNT} días.`,
  },
};

export const CHANGE_DEADLINE_PASSED: ErrorDefinition = {
  status: 403,
  code: 'change_deadline_passed',
  message: {
    en: `Changes close ${CHANGE_CUTOFF_HOURS} hours before the visit. Contact your nutritionist.`,
    es: `Los cambios se cierran ${CHANGE_CUTOFF_HOURS} horas antes de la cita. Contacta con tu nutricionista.`,
  },
};

export const RESCHEDULING_UNAVAILABLE: ErrorDefinition = {
  status: 403,
  code: 'practice_inactive',
  message: {
    en: 'This practice is not taking new times in Mesura. Contact your nutritionist.',
    es: 'Esta consulta no acepta nuevas horas en Mesura. Contacta con tu nutricionista.',
  },
};

export const APPOINTMENT_CLOSED: ErrorDefinition = {
  status: 409,
  code: 'conflict',
  message: {
    en: 'This visit is already cancelled or marked, so it cannot be changed.',
    es: 'Esta cita ya está cancelada o marcada, así que no se puede cambiar.',
  },
};

export const APPOINTMENT_NOT_STARTED: ErrorDefinition = {
  status: 422,
  code: 'appointment_not_started',
  message: { en: 'This visit has not started yet.', es: 'Esta cita aún no ha empezado.' },
};
