import { addDays, kstDay, kstInstant } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { firstAlertIdAt } from './alertIds.ts';

const KEPT_DAYS = 365;
const BATCH_SIZE = 10_000;

/** Deletes the alerts that are over a year old, and returns how many. */
export async function pruneAlerts({
  db,
  clock,
  log,
}: Context): Promise<number> {
  const oldestKept = kstInstant(addDays(kstDay(clock()), -KEPT_DAYS), '00:00');
  let pruned = 0;
  for (;;) {
    const { rowCount } = await db.pool.query(
      `delete from alerts where id = any(array(
         select id from alerts where id < $1
         order by id limit ${BATCH_SIZE} for update skip locked))`,
      [firstAlertIdAt(oldestKept)],
    );
    if (!rowCount) break;
    pruned += rowCount;
  }
  if (pruned > 0) log.info({ pruned }, 'old alerts pruned');
  return pruned;
}
