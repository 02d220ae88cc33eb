export const reports = {
  print: { en: 'Print', es: 'Imprimir' },
  printMatrix: { en: 'Print progress matrix', es: 'Imprimir la matriz de progreso' },
};
