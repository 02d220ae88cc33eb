export const appointments = {
  title: { en: 'Visits', es: 'Citas' },
  reschedule: { en: 'Reschedule', es: 'Reprogramar' },
};
