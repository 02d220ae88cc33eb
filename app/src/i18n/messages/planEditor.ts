export const planEditor = {
  title: { en: 'Meal plan', es: 'Plan de comidas' },
};
