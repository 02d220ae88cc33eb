export const diaryReview = {
  view: { en: 'View', es: 'Vista' },
  targetSince: { en: 'Since {{date}}', es: 'Desde el {{date}}' },
  scheduledTarget: { en: '{{kcal}} kcal from {{date}}', es: '{{kcal}} kcal a partir del {{date}}' },
  cancelTarget: { en: 'Remove this scheduled target?', es: '¿Quitar este objetivo programado?' },
  energyByDay: { en: 'Energy by day (kcal)', es: 'Energía por día (kcal)' },
  targetLegend: { en: 'Target', es: 'Objetivo' },
  averages: { en: 'Daily average', es: 'Media diaria' },
  includesToday: { en: 'Includes today, which is not over yet.', es: 'Incluye hoy, que aún no ha terminado.' },
  loggedDays_one: { en: '{{count}} day logged', es: '{{count}} día anotado' },
  loggedDays_other: { en: '{{count}} days logged', es: '{{count}} días anotados' },
  emptyDayMessage: {
    en: 'Choose another day in the chart, or an earlier week.',
    es: 'Elige otro día en la gráfica o una semana anterior.',
  },
};
