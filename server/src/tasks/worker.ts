// The entry point of a worker thread. Each export is a task: a function of one structured-cloneable argument.
export * from '../imports/tasks';
export * from '../plans/tasks';
export * from '../reports/tasks';
