export const imports = {
  title: { en: 'Import', es: 'Importar' },
  scaleTitle: { en: 'Import from a scale', es: 'Importar de una báscula' },
};
