import {
  addMonths,
  DISTRICT_CODES,
  kstDay,
  monthOf,
  monthsBack,
  type Day,
  type Month,
} from '@jipkkachi/core';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { LOAD_KINDS, type LoadKind } from './loadKinds.ts';
import { findLastLoadDay } from './loadLedger.ts';
import { withLoadLock } from './loadLock.ts';
import { readAndPublish } from './readAndPublish.ts';
import type { RunSummary } from './runSummary.ts';
import { summarizeRun, type RunOptions } from './summarizeRun.ts';

export interface LoadOptions extends RunOptions {
  kind?: LoadKind;
  /** The day to file under; today by default. */
  date?: Day;
  /** The kind's own window by default. */
  monthCount?: number;
  maxRequests?: number;
  /** A retry passes over what an earlier try read. */
  wasRead?(district: string, month: Month): boolean;
}

/** For a caller that already holds the load lock on `connection`. */
export async function loadUnderLock(
  context: Context,
  connection: pg.ClientBase,
  options: LoadOptions,
): Promise<RunSummary> {
  const today = kstDay(context.clock());
  const { kind = 'full', date = today, districts = DISTRICT_CODES } = options;
  const { monthCount = LOAD_KINDS[kind].months, signal, onProgress } = options;

  // It could not be undone, and would block every load until that day.
  if (date > today) throw new Error(`${date} has not begun in Korea`);
  const lastDay = await findLastLoadDay(connection);
  if (lastDay && date < lastDay) {
    throw new Error(`${date} is before the last load's day, ${lastDay}`);
  }

  const newest = monthOf(date);
  const months = monthsBack(newest, addMonths(newest, 1 - monthCount));
  const unread = new Map(
    districts.map(district => [
      district,
      months.filter(month => !options.wasRead?.(district, month)),
    ]),
  );
  const total = [...unread.values()].flat().length;
  let tried = 0;
  const plan = {
    kind,
    date,
    signal,
    maxRequests: options.maxRequests,
    months: unread,
    onMonthTried: () => onProgress?.(++tried, total),
  };
  return summarizeRun(context, 'load', { kind, date }, summary =>
    readAndPublish(context, connection, plan, summary),
  );
}

export const load = (
  context: Context,
  options: LoadOptions = {},
): Promise<RunSummary> =>
  withLoadLock(context.db, options.signal, connection =>
    loadUnderLock(context, connection, options),
  );
