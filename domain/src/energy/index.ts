export * from './equations';
export * from './inputs';
export * from './macros';
export * from './targetForm';
export * from './terms';
