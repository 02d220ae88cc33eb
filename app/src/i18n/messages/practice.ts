export const practice = {
  title: { en: 'Practice settings', es: 'Ajustes de la consulta' },
};
