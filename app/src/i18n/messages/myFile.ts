export const myFile = {
  heldBy: { en: 'Held by {{name}}', es: 'A cargo de {{name}}' },
  noMeasurements: {
    en: 'Your charts and progress matrix will show here after your first visit.',
    es: 'Aquí verás tus gráficas y tu matriz de progreso después de tu primera cita.',
  },
  noEvaluation: {
    en: 'Your nutritionist records your habits, clinical history and allergies at a visit.',
    es: 'Tu nutricionista registrará tus hábitos, tu historia clínica y tus alergias en una cita.',
  },
  details: { en: 'Your details', es: 'Tus datos' },
  detailsHint: {
    en: 'Ask your nutritionist to correct anything in this file.',
    es: 'Si hay algún error en tu expediente, pide a tu nutricionista que lo corrija.',
  },
  export: { en: 'Print or export my file', es: 'Imprimir o exportar mi expediente' },

  history: { en: 'File history', es: 'Historial del expediente' },
  historyEmpty: {
    en: 'Nobody has linked, transferred or exported this file.',
    es: 'Nadie ha vinculado, trasladado ni exportado este expediente.',
  },
  events: {
    linked: { en: '{{name}} linked their account', es: '{{name}} vinculó su cuenta' },
    unlinked: { en: '{{name}} unlinked the account', es: '{{name}} desvinculó la cuenta' },
    transferred: {
      en: '{{name}} transferred the file to {{practice}}',
      es: '{{name}} trasladó el expediente a {{practice}}',
    },
    exported: { en: '{{name}} exported or printed the file', es: '{{name}} exportó o imprimió el expediente' },
  },
};
