import type { Database } from './database';
import type { Logger } from './logging';
import type { Mailer } from './mail';
import type { Settings } from './settings';
import type { Storage } from './storage/storage';

interface Clock {
  now(): Date;
}

export const SYSTEM_CLOCK: Clock = { now: () => new Date() };

/** The dependencies of the API and the worker. Each entry point builds its own. */
export interface Services {
  db: Database;
  storage: Storage;
  mailer: Mailer;
  clock: Clock;
  settings: Settings;
  logger: Logger;
}
