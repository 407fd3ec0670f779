import { kstInstant, type Day, type Month } from '@jipkkachi/core';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import type { FeedConnection } from '../feed/feedConnection.ts';
import type { StopReason } from '../feed/feedError.ts';
import { LOAD_KINDS, type LoadKind } from './loadKinds.ts';
import { IS_RUNNING } from './runningLoad.ts';

export interface LoadEntry {
  kind: LoadKind | 'backfill';
  date: Day;
  startedAt: Date;
  finishedAt: Date | null;
  running: boolean;
  districts: string[];
  doneDistricts: string[];
  /** The months read of districts that are not done. */
  partReads: Record<string, Month[]>;
  requests: number;
  quotaRemaining: number | null;
  stoppedBy: StopReason | null;
}

/** Oldest first. */
export const findLoads = (db: Queryable, day: Day): Promise<LoadEntry[]> =>
  selectRows(
    db,
    `select kind, date, started_at as "startedAt", finished_at as "finishedAt",
            ${IS_RUNNING} as running, districts,
            done_districts as "doneDistricts", part_reads as "partReads", requests,
            quota_remaining as "quotaRemaining", stopped_by as "stoppedBy"
     from loads where date = $1 order by id`,
    [day],
  );

export async function findLastLoadDay(db: Queryable): Promise<Day | null> {
  const { day } = await selectOne<{ day: Day | null }>(
    db,
    `select max(date) as day from loads where kind <> 'backfill'`,
  );
  return day;
}

/** Whether a load read what this kind reads, no earlier than it is due. */
export const standsFor = (load: LoadEntry, kind: LoadKind): boolean =>
  (load.kind === kind || load.kind === 'full') &&
  load.startedAt >= kstInstant(load.date, LOAD_KINDS[kind].at);

export function notDoneBy(loads: LoadEntry[], districts: string[]): string[] {
  const done = new Set(loads.flatMap(load => load.doneDistricts));
  return districts.filter(district => !done.has(district));
}

/** Made-up deals must never mix with real ones. */
export async function assertSameFeed(
  db: Queryable,
  feedName: string,
): Promise<void> {
  const [first] = await selectRows<{ name: string }>(
    db,
    'select feed_name as name from loads order by id limit 1',
  );
  if (first && first.name !== feedName) {
    throw new Error(
      `This database holds the "${first.name}" feed's data, not "${feedName}". Set DATABASE_URL to another database.`,
    );
  }
}

export async function openEntry(
  db: Queryable,
  feedName: string,
  entry: Pick<LoadEntry, 'kind' | 'date' | 'startedAt' | 'districts'>,
): Promise<number> {
  await assertSameFeed(db, feedName);
  const { id } = await selectOne<{ id: number }>(
    db,
    `insert into loads (kind, date, started_at, districts, feed_name)
     values ($1, $2, $3, $4, $5) returning id`,
    [entry.kind, entry.date, entry.startedAt, entry.districts, feedName],
  );
  return id;
}

export async function updateEntry(
  db: Queryable,
  id: number,
  feed: FeedConnection,
  { doneDistricts = [], partReads = {}, finishedAt }: Partial<LoadEntry>,
): Promise<void> {
  await db.query(
    `update loads set done_districts = done_districts || $2::text[],
       part_reads = part_reads || $3, finished_at = $4, requests = $5,
       quota_remaining = $6, stopped_by = $7
     where id = $1`,
    [
      id,
      doneDistricts,
      partReads,
      finishedAt,
      feed.requests,
      feed.quotaRemaining,
      feed.stoppedBy?.fault,
    ],
  );
}
