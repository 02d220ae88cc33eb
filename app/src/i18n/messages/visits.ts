export const visits = {
  title: { en: 'Brief and notes', es: 'Resumen y notas' },
};
