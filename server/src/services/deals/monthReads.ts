import {
  addMonths,
  firstDayOf,
  monthOf,
  monthsBack,
  type Day,
  type Month,
} from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../db/sql.ts';
import type { MonthRead } from '../feed/readMonth.ts';

export const FIRST_FEED_MONTH: Month = '2006-01';

interface PastRead {
  month: Month;
  firstReadOn: Day;
  everHadRows: boolean;
  lastRowCount: number;
}

/** What earlier loads read of one district, by month. */
export type PastReads = Map<Month, PastRead>;

export async function findPastReads(
  db: Queryable,
  district: string,
): Promise<PastReads> {
  const rows = await selectRows<PastRead>(
    db,
    `select month, first_read_on as "firstReadOn",
            ever_had_rows as "everHadRows", last_row_count as "lastRowCount"
     from month_reads where region_code = $1 order by month desc`,
    [district],
  );
  return new Map(rows.map(row => [row.month, row]));
}

/** News makes reports and alerts; history makes neither. */
export function isNewsRead(past: PastReads, month: Month, day: Day): boolean {
  const earlier = past.get(month);
  // An old month that suddenly has rows was falsely empty before.
  if (month < addMonths(monthOf(day), -1)) return earlier?.everHadRows ?? false;
  if (earlier) return true;
  return [...past.values()].some(read => read.firstReadOn < firstDayOf(month));
}

/** Only an unbroken run of months can vouch for "highest since". */
async function storeHistoryDepth(
  db: Queryable,
  district: string,
): Promise<void> {
  const reads = await findPastReads(db, district);
  const [newest = FIRST_FEED_MONTH] = reads.keys();
  const months = monthsBack(newest, FIRST_FEED_MONTH);
  const gap = months.findIndex(month => !reads.has(month));
  const unbroken = gap === -1 ? months : months.slice(0, gap);
  const since = unbroken.findLast(month => reads.get(month)?.everHadRows);
  await db.query(
    `insert into district_histories values ($1, $2, $3)
     on conflict (region_code) do update
     set history_since = $2, history_complete = $3`,
    [district, since ?? unbroken.at(-1), gap === -1],
  );
}

/** Returns whether the district's history grew. */
export async function noteReads(
  db: Queryable,
  { district, day, past }: { district: string; day: Day; past: PastReads },
  reads: MonthRead[],
): Promise<boolean> {
  const changed = reads.filter(
    ({ month, sales }) => past.get(month)?.lastRowCount !== sales.length,
  );
  if (changed.length === 0) return false;
  await db.query(
    `insert into month_reads as stored
     select $1, month, $2, row_count > 0, row_count
     from unnest($3::text[], $4::int[]) as read (month, row_count)
     on conflict (region_code, month) do update
     set ever_had_rows = stored.ever_had_rows or excluded.ever_had_rows,
         last_row_count = excluded.last_row_count`,
    [
      district,
      day,
      changed.map(({ month }) => month),
      changed.map(({ sales }) => sales.length),
    ],
  );
  const grew = changed.some(({ month }) => !past.get(month)?.everHadRows);
  if (grew) await storeHistoryDepth(db, district);
  return grew;
}
