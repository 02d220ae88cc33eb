import { CLINICAL_HISTORY_NAMES, EVALUATION_SECTION_NAMES, HABIT_NAMES } from '@mesura/domain/evaluations';

export const evaluations = {
  sections: EVALUATION_SECTION_NAMES,
  habits: HABIT_NAMES,
  clinicalHistory: CLINICAL_HISTORY_NAMES,
  emptyTitle: { en: 'No evaluation yet', es: 'Aún no hay evaluación' },
  emptyMessage: {
    en: 'Record habits, clinical history and allergies. Every answer is optional.',
    es: 'Registra los hábitos, la historia clínica y las alergias. Todas las respuestas son opcionales.',
  },
  start: { en: 'Start evaluation', es: 'Empezar evaluación' },
  update: { en: 'Update evaluation', es: 'Actualizar evaluación' },
  datedTitle: { en: 'Evaluation of {{date}}', es: 'Evaluación del {{date}}' },
  versionHint: {
    en: 'Saving adds a dated version. Earlier ones are kept.',
    es: 'Al guardar se añade una versión con fecha. Las anteriores se conservan.',
  },
  backdatedWarning: {
    en: 'The version of {{date}} is newer, so its answers and allergies stay in force.',
    es: 'La versión del {{date}} es más reciente, así que sus respuestas y alergias seguirán vigentes.',
  },
  allergiesHint: {
    en: 'Other allergies and intolerances, and the reactions they cause.',
    es: 'Otras alergias e intolerancias, y las reacciones que causan.',
  },
  allergySummary: { en: 'Allergies: {{allergies}}', es: 'Alergias: {{allergies}}' },
  seeAll: { en: 'See all', es: 'Ver todas' },

  versions: { en: 'Evaluation versions', es: 'Versiones de la evaluación' },
  current: { en: 'Current', es: 'Vigente' },
  firstVersion: { en: 'First evaluation', es: 'Primera evaluación' },
  transferMerge: { en: 'Joined from both practices at the transfer', es: 'Unión de ambas consultas en el traslado' },
  noChanges: { en: 'No answer changed', es: 'Ninguna respuesta cambió' },
  previousAnswer: { en: 'Before: {{value}}', es: 'Antes: {{value}}' },
};
