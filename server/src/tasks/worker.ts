// The entry point of a worker thread. A task is a function of one structured-cloneable argument.
import * as importTasks from '../imports/tasks';
import * as planTasks from '../plans/tasks';
import * as reportTasks from '../reports/tasks';

const tasks = { ...importTasks, ...planTasks, ...reportTasks };

export type Tasks = typeof tasks;

export default function runTask({ name, input }: { name: keyof Tasks; input: never }): unknown {
  const task: (taskInput: never) => unknown = tasks[name];
  return task(input);
}
