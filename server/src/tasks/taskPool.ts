import { Piscina } from 'piscina';
import type * as tasks from './worker';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

type Tasks = typeof tasks;

/** Runs CPU-bound work on worker threads, so that it does not block other requests. */
export interface TaskPool {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

export function createTaskPool(workerUrl: URL): TaskPool {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return { run: (name, input) => pool.run(input, { name }), close: () => pool.destroy() };
}
