import {
  addMonths,
  DISTRICT_CODES,
  kstDay,
  monthOf,
  monthsBack,
  type Month,
} from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { FULL_LOAD_MONTHS } from './loadKinds.ts';
import { findLastLoadDay } from './loadLedger.ts';
import { withLoadLock } from './loadLock.ts';
import { readAndPublish } from './readAndPublish.ts';
import type { RunSummary } from './runSummary.ts';
import { summarizeRun, type RunOptions } from './summarizeRun.ts';

export interface BackfillOptions extends RunOptions {
  from: Month;
  /** How many requests it may still make; asked before each round. */
  budget?(): Promise<number>;
}

/** Every district deepens by a year at a time, and a load can cut in between. */
const MONTHS_PER_ROUND = 12;

async function backfillMonths(db: Queryable, from: Month): Promise<Month[]> {
  const lastDay = await findLastLoadDay(db);
  if (!lastDay) throw new Error('Nothing is loaded yet. Run `load` first.');
  return monthsBack(addMonths(monthOf(lastDay), -FULL_LOAD_MONTHS), from);
}

async function findUnread(
  db: Queryable,
  districts: string[],
  months: Month[],
): Promise<Map<string, Month[]>> {
  const rows = await selectRows<{ district: string; months: Month[] }>(
    db,
    `select district, array_agg(month order by month desc) as months from (
       select * from unnest($1::text[]) district, unnest($2::text[]) as month
       except select region_code, month from month_reads) unread
     group by district order by district`,
    [districts, months],
  );
  return new Map(rows.map(row => [row.district, row.months]));
}

export async function countUnreadMonths(
  db: Queryable,
  { from, districts = DISTRICT_CODES }: BackfillOptions,
): Promise<number> {
  const unread = await findUnread(
    db,
    districts,
    await backfillMonths(db, from),
  );
  return [...unread.values()].flat().length;
}

export async function backfill(
  context: Context,
  options: BackfillOptions,
): Promise<RunSummary> {
  const { db, clock } = context;
  const { from, districts = DISTRICT_CODES, signal, onProgress } = options;
  const remaining = await backfillMonths(db.pool, from);
  const total = await countUnreadMonths(db.pool, options);
  let tried = 0;

  return summarizeRun(context, 'backfill', { from }, async summary => {
    while (remaining.length > 0 && !summary.stoppedBy) {
      const round = remaining.splice(0, MONTHS_PER_ROUND);
      await withLoadLock(db, signal, async connection => {
        const months = await findUnread(connection, districts, round);
        if (months.size === 0) return;
        await readAndPublish(
          context,
          connection,
          {
            kind: 'backfill',
            date: kstDay(clock()),
            months,
            signal,
            maxRequests: await options.budget?.(),
            onMonthTried: () => onProgress?.(++tried, total),
          },
          summary,
        );
      });
    }
  });
}
