import type { Database } from '../db/database';
import type { TaskPool } from '../tasks/taskPool';

export interface Clock {
  now(): Date;
}

/** The dependencies that an entry point provides to the routes. */
export interface Services {
  db: Database;
  clock: Clock;
  taskPool: TaskPool;
  /** The origin of the web app, for links in emails. */
  publicUrl: string;
  supportEmail: string;
}
