import {
  DISTRICT_CODES,
  kstDay,
  kstTime,
  type Day,
  type Month,
} from '@jipkkachi/core';
import type { Context } from '../context.ts';
import { FIRST_FEED_MONTH } from '../services/deals/monthReads.ts';
import { backfill, countUnreadMonths } from '../services/loads/backfill.ts';
import { loadUnderLock } from '../services/loads/load.ts';
import { findLoads, type LoadEntry } from '../services/loads/loadLedger.ts';
import { withLoadLock } from '../services/loads/loadLock.ts';
import {
  dueLoad,
  hasBackfillRested,
  owedLoads,
  REPORT_DEADLINE,
  spareRequests,
} from './schedule.ts';

/** What the schedule covers: by default, the whole feed. */
export interface Coverage {
  districts?: string[];
  historyFrom?: Month;
}

const todaysLoads = ({ db, clock }: Context): Promise<LoadEntry[]> =>
  findLoads(db.pool, kstDay(clock()));

/**
 * Asks what is owed, not what time it is, so one rule covers the schedule,
 * retries, downtime and a first deployment.
 */
export async function runLoadTick(
  context: Context,
  { districts = DISTRICT_CODES, historyFrom = FIRST_FEED_MONTH }: Coverage,
  signal?: AbortSignal,
): Promise<void> {
  const { db, clock, config } = context;
  if ((await todaysLoads(context)).some(load => load.running)) return;

  await withLoadLock(db, signal, async connection => {
    const due = dueLoad(await todaysLoads(context), districts, clock(), config);
    if (due) await loadUnderLock(context, connection, { ...due, signal });
  });

  const budget = async (): Promise<number> =>
    spareRequests(await todaysLoads(context), districts, clock(), config);
  const options = { from: historyFrom, districts, signal, budget };
  if (
    (await budget()) > 0 &&
    hasBackfillRested(await todaysLoads(context), clock()) &&
    (await countUnreadMonths(db.pool, options)) > 0
  ) {
    await backfill(context, options);
  }
}

/** The check logs once for each day whose reports are late. */
export function createDeadlineCheck(
  context: Context,
  { districts = DISTRICT_CODES }: Coverage,
): () => Promise<void> {
  let reportedDay: Day | undefined;
  return async () => {
    const now = context.clock();
    const date = kstDay(now);
    if (kstTime(now) < REPORT_DEADLINE || date === reportedDay) return;
    const owed = owedLoads(await todaysLoads(context), districts, now);
    if (owed.length === 0) return;
    reportedDay = date;
    context.log.error({ date, owed }, `load unfinished at ${REPORT_DEADLINE}`);
  };
}
