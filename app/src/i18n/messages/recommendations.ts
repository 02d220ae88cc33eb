export const recommendations = {
  emptyTitle: { en: 'No recommendations yet', es: 'Aún no hay recomendaciones' },
  emptyMessage: {
    en: 'Write a tip. The patient sees the latest one on their Home.',
    es: 'Escribe un consejo. El paciente verá el más reciente en su Inicio.',
  },
  patientEmpty: {
    en: "Your nutritionist's tips will show here.",
    es: 'Aquí verás los consejos de tu nutricionista.',
  },
  byline: { en: 'From {{name}} · {{date}}', es: 'De {{name}} · {{date}}' },
  correctedOn: { en: 'Corrected on {{date}}', es: 'Corregida el {{date}}' },
  readAll: { en: 'Read all', es: 'Leer todas' },

  write: { en: 'Write recommendation', es: 'Escribir recomendación' },
  title: { en: 'Title', es: 'Título' },
  body: { en: 'Body', es: 'Texto' },
  characterCount: { en: '{{used}} of {{max}} characters', es: '{{used}} de {{max}} caracteres' },
  publish: { en: 'Publish', es: 'Publicar' },
  correct: { en: 'Correct', es: 'Corregir' },
  correctTitle: { en: 'Correct recommendation', es: 'Corregir recomendación' },
  withdraw: { en: 'Withdraw', es: 'Retirar' },
  withdrawConfirm: { en: 'Yes, withdraw', es: 'Sí, retirar' },
  withdrawTitle: { en: 'Withdraw this recommendation?', es: '¿Retirar esta recomendación?' },
  withdrawMessage: { en: 'The patient will no longer see “{{title}}”.', es: 'El paciente dejará de ver «{{title}}».' },
};
