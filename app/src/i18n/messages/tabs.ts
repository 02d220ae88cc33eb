// `label` is the short form that fits the capsule bar; `title` is the accessible name and the page title.
export const tabs = {
  Agenda: { title: { en: 'Agenda', es: 'Agenda' }, label: { en: 'Agenda', es: 'Agenda' } },
  Patients: { title: { en: 'Patients', es: 'Pacientes' }, label: { en: 'Patients', es: 'Pacientes' } },
  Notices: { title: { en: 'Notices', es: 'Avisos' }, label: { en: 'Notices', es: 'Avisos' } },
  Settings: { title: { en: 'Settings', es: 'Ajustes' }, label: { en: 'Settings', es: 'Ajustes' } },
  Home: { title: { en: 'Home', es: 'Inicio' }, label: { en: 'Home', es: 'Inicio' } },
  Diary: { title: { en: 'Diary', es: 'Diario' }, label: { en: 'Diary', es: 'Diario' } },
  Plan: { title: { en: 'Plan', es: 'Plan' }, label: { en: 'Plan', es: 'Plan' } },
  MyFile: { title: { en: 'My File', es: 'Mi expediente' }, label: { en: 'My File', es: 'Expediente' } },
  Evaluation: { title: { en: 'Evaluation', es: 'Evaluación' }, label: { en: 'Eval.', es: 'Eval.' } },
  Measurements: { title: { en: 'Measurements', es: 'Mediciones' }, label: { en: 'Measure', es: 'Medidas' } },
  Goals: { title: { en: 'Goals', es: 'Metas' }, label: { en: 'Goals', es: 'Metas' } },
  DiaryReview: { title: { en: 'Diary', es: 'Diario' }, label: { en: 'Diary', es: 'Diario' } },
  Recommendations: { title: { en: 'Recommendations', es: 'Recomendaciones' }, label: { en: 'Tips', es: 'Consejos' } },
  Reports: { title: { en: 'Reports', es: 'Informes' }, label: { en: 'Reports', es: 'Informes' } },
};
