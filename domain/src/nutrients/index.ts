export * from './arithmetic';
export * from './formatNutrient';
export * from './nutrients';
export * from './schemas';
