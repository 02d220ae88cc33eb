export * from './allergies';
export * from './answerNames';
export * from './describeAnswers';
export * from './mergeAnswers';
export * from './routes';
export * from './schemas';
