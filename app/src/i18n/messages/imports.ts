export const imports = {
  title: { en: 'Import', es: 'Importar' },
};
