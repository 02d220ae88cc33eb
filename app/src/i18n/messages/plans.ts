import { SHOPPING_LIST_TEXTS } from '@mesura/domain/plans';

export const plans = {
  title: { en: 'My plan', es: 'Mi plan' },
  emptyTitle: { en: 'No meal plan yet', es: 'Aún no hay plan de comidas' },
  emptyForPatient: {
    en: 'When your nutritionist publishes one, your meals and shopping list will be here. Until then, keep your diary.',
    es: 'Cuando tu nutricionista publique uno, aquí verás tus comidas y tu lista de compras. Mientras tanto, usa el diario.',
  },
  emptyForNutritionist: {
    en: 'Start from a template, from a day of the diary or from nothing, and fit it to the target.',
    es: 'Empieza con una plantilla, con un día del diario o desde cero, y ajústalo al objetivo.',
  },
  create: { en: 'Create plan', es: 'Crear plan' },
  edit: { en: 'Edit plan', es: 'Editar plan' },
  continueDraft: { en: 'Continue draft', es: 'Continuar borrador' },
  inForce: { en: 'Current plan', es: 'Plan vigente' },
  hasDraft: { en: 'Unpublished changes', es: 'Cambios sin publicar' },
  earlierVersions: { en: 'Earlier versions', es: 'Versiones anteriores' },
  print: { en: 'Print plan', es: 'Imprimir plan' },
  exportPdf: { en: 'Export plan as PDF', es: 'Exportar plan en PDF' },
  view: { en: 'View', es: 'Vista' },
  meals: { en: 'Meals', es: 'Comidas' },
  menus: { en: 'Menus', es: 'Menús' },
  noWeekday: { en: 'No weekday assigned', es: 'Sin días asignados' },
  notes: { en: 'Notes', es: 'Notas' },
  freeDayTitle: { en: 'No menu for this day', es: 'No hay menú para este día' },
  freeDayMessage: {
    en: 'Choose your own meals, and log them in the diary.',
    es: 'Elige tus comidas y anótalas en el diario.',
  },
  ateAsPlanned: { en: 'Ate as planned', es: 'Comí lo previsto' },
  logged: { en: 'In your diary', es: 'En tu diario' },
  loggedToast: { en: 'Added to your diary: {{meal}}', es: 'Añadido a tu diario: {{meal}}' },
  loggedMeals_one: { en: '{{count}} meal logged', es: '{{count}} comida anotada' },
  loggedMeals_other: { en: '{{count}} meals logged', es: '{{count}} comidas anotadas' },
  swapSummary: { en: 'or {{names}}', es: 'o {{names}}' },
  swaps: { en: 'Swaps', es: 'Equivalencias' },
  swapHint: {
    en: 'Each of these fits your plan. The one you choose is the one you log.',
    es: 'Todas encajan en tu plan. La que elijas es la que se anota.',
  },
  swapLoggedHint: {
    en: 'This is already logged. You can change it in your diary.',
    es: 'Ya está anotado. Puedes cambiarlo en tu diario.',
  },
  ingredientsOfPortion: { en: 'In your portion', es: 'En tu porción' },
  instructions: { en: 'Method', es: 'Preparación' },
  shoppingList: SHOPPING_LIST_TEXTS.title,
  shoppingHint: SHOPPING_LIST_TEXTS.hint,
  uncheckAll: { en: 'Untick all', es: 'Desmarcar todo' },
  allergyAlert: {
    summary: {
      en: 'Since this plan was published, there is new information about an allergy: {{allergies}}.',
      es: 'Desde que se publicó este plan hay información nueva sobre una alergia: {{allergies}}.',
    },
    foods: { en: 'Foods affected: {{names}}.', es: 'Alimentos afectados: {{names}}.' },
    nutritionist: { en: 'Review the plan and publish it again.', es: 'Revisa el plan y publícalo de nuevo.' },
    patient: {
      en: 'Avoid anything that may contain it, and ask your nutritionist.',
      es: 'Evita todo lo que pueda contener ese alérgeno y consulta a tu nutricionista.',
    },
  },
};
