import { Piscina } from 'piscina';
import type { Tasks } from './worker';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 30_000;

/** Bounds the memory of a thread, so that a task that exceeds it fails alone. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 };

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
    resourceLimits: RESOURCE_LIMITS,
  });
  return { run: (name, input) => pool.run({ name, input }), close: () => pool.destroy() };
}
