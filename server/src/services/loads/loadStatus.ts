import { kstDay, type LoadStatus } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { districtPrefix } from '../deals/dealColumns.ts';
import {
  findLoads,
  notDoneBy,
  standsFor,
  type LoadEntry,
} from './loadLedger.ts';

/** Whether a load of that day failed on part of the region, and none mended it. */
export function isPartial(loads: LoadEntry[], regionCode: string): boolean {
  const prefix = districtPrefix(regionCode);
  const ended = loads.filter(load => load.kind !== 'backfill' && !load.running);
  return ended.some(({ kind, districts }) => {
    const equals = ended.filter(
      other =>
        other.kind === kind || (kind === 'recent' && standsFor(other, kind)),
    );
    // A killed load's reports wait for the next load to finish.
    const published = equals.slice(
      0,
      equals.findLastIndex(load => load.finishedAt) + 1,
    );
    return notDoneBy(published, districts).some(code =>
      code.startsWith(prefix),
    );
  });
}

export async function loadStatus(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  regionCode: string,
): Promise<LoadStatus> {
  const date = kstDay(clock());
  const loads = await findLoads(db.pool, date);
  if (isPartial(loads, regionCode)) return { date, state: 'partial' };

  // "Nothing was filed" cannot be said before the feed's second reading.
  const { rowCount: hasReport } = await db.pool.query(
    'select from reports where region_code = $1 and date = $2',
    [regionCode, date],
  );
  const settled =
    hasReport ||
    loads.some(load => load.finishedAt && standsFor(load, 'recent'));
  return { date, state: settled ? 'complete' : 'pending' };
}
