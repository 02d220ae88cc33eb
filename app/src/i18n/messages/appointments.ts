import { APPOINTMENT_STATUS_NAMES } from '@mesura/domain/appointments';

export const appointments = {
  title: { en: 'Visits', es: 'Citas' },
  status: APPOINTMENT_STATUS_NAMES,
  minutes: { en: '{{minutes}} min', es: '{{minutes}} min' },
  minutesWith: { en: '{{minutes}} min with {{name}}', es: '{{minutes}} min con {{name}}' },

  book: { en: 'Book visit', es: 'Reservar cita' },
  edit: { en: 'Edit visit', es: 'Editar cita' },
  patient: { en: 'Patient', es: 'Paciente' },
  choosePatient: { en: 'Choose a patient.', es: 'Elige un paciente.' },
  noPatients: {
    en: 'Add your first patient in Patients, then book their visit here.',
    es: 'Añade a tu primer paciente en Pacientes y después reserva aquí su cita.',
  },
  note: { en: 'Note', es: 'Nota' },
  length: { en: 'Length', es: 'Duración' },
  commonLengths: { en: 'Common lengths', es: 'Duraciones habituales' },
  startTime: { en: 'Start time', es: 'Hora de inicio' },
  followUpIn: { en: 'Follow-up in', es: 'Seguimiento en' },
  weekOffset_one: { en: '+{{count}} week', es: '+{{count}} sem.' },
  weekOffset_other: { en: '+{{count}} weeks', es: '+{{count}} sem.' },
  freeTimes: { en: 'Free times', es: 'Horas libres' },
  freeTimeCount_one: { en: '{{count}} free time', es: '{{count}} hora libre' },
  freeTimeCount_other: { en: '{{count}} free times', es: '{{count}} horas libres' },
  noFreeTimes: {
    en: 'No free times on this day. Choose a day with a dot.',
    es: 'Este día no tiene horas libres. Elige un día con un punto.',
  },

  cancelTitle: { en: 'Cancel this visit?', es: '¿Cancelar esta cita?' },
  cancelMessage: { en: '{{time}}, with {{name}}.', es: '{{time}}, con {{name}}.' },
  cancelVisit: { en: 'Cancel visit', es: 'Cancelar cita' },
  keepVisit: { en: 'Keep visit', es: 'Mantener cita' },

  next: { en: 'Next appointment', es: 'Próxima cita' },
  noUpcoming: { en: 'No upcoming appointments', es: 'No hay próximas citas' },
  askToBook: {
    en: 'Ask your nutritionist to book your next visit.',
    es: 'Pide a tu nutricionista que reserve tu próxima cita.',
  },
  allVisits: { en: 'All visits', es: 'Ver citas' },
  seeVisits: { en: 'See my visits', es: 'Ver mis citas' },
  history: { en: 'Past and cancelled', es: 'Pasadas y canceladas' },
  noVisits: { en: 'No visits have been booked yet.', es: 'Aún no se ha reservado ninguna cita.' },
  changeDeadline: { en: 'You can change it until {{time}}.', es: 'Puedes cambiarla hasta el {{time}}.' },
  changesClosed: {
    en: 'You can cancel or reschedule only until {{hours}} hours before the visit. Contact your nutritionist.',
    es: 'Solo puedes cancelar o reprogramar hasta {{hours}} horas antes de la cita. Contacta con tu nutricionista.',
  },
  practiceInactive: {
    en: 'This visit cannot be rescheduled in Mesura for now. Contact your nutritionist.',
    es: 'Por ahora no puedes reprogramar esta cita en Mesura. Contacta con tu nutricionista.',
  },

  reconnectToChange: { en: 'Reconnect to change this visit.', es: 'Conéctate para cambiar esta cita.' },
  reschedule: { en: 'Reschedule', es: 'Reprogramar' },
  currentTime: { en: 'Currently {{time}}', es: 'Cita actual: {{time}}' },
  chooseDay: { en: 'Choose a day', es: 'Elige un día' },
  chooseTime: { en: 'Choose a time', es: 'Elige una hora' },
  moveTitle: { en: 'Move your visit?', es: '¿Cambiar tu cita?' },
  oldTime: { en: 'Current time', es: 'Hora actual' },
  newTime: { en: 'New time', es: 'Nueva hora' },
  moveVisit: { en: 'Move visit', es: 'Cambiar cita' },
  noSlotsTitle: { en: 'No free times', es: 'No hay horas libres' },
  noSlotsMessage: {
    en: 'Nothing is free in the next {{days}} days, so your visit stays as booked. To move it, contact your nutritionist.',
    es: 'No hay disponibilidad en los próximos {{days}} días, así que tu cita se mantiene. Para cambiarla, contacta con tu nutricionista.',
  },
  cannotMoveTitle: { en: 'This visit cannot be moved', es: 'Esta cita no se puede cambiar' },
  notUpcoming: {
    en: 'It is no longer among your upcoming visits.',
    es: 'Ya no está entre tus próximas citas.',
  },
};
