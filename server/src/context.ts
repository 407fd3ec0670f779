import { systemClock, type Clock } from '@jipkkachi/core';
import type { Config } from './config.ts';
import { openDatabase, type Database } from './db/database.ts';
import { createLogger, type Logger } from './log.ts';

/** What the server depends on. Entry points and tests hand it in. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Database;
}

export function createContext(
  config: Config,
  {
    clock = systemClock,
    log = createLogger(config.LOG_LEVEL),
  }: Partial<Pick<Context, 'clock' | 'log'>> = {},
): Context {
  return { config, clock, log, db: openDatabase(config.DATABASE_URL, log) };
}
