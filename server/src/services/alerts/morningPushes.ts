import { kstInstant } from '@jipkkachi/core';
import type { Queryable } from '../../db/sql.ts';
import { MORNING, morningPushDay } from './pushTimes.ts';

/** Whether device `v` still lacks the push for report `r`. */
const LACKS_PUSH = `v.morning_report and v.report_region_code = r.region_code
  and v.morning_on < r.date`;

/** Whether device `v` is owed the morning push of `day`, an SQL expression. */
export const owedMorningPush = (day: string): string =>
  `exists (select from reports r where r.date = ${day} and ${LACKS_PUSH})`;

async function queueFor(
  db: Queryable,
  now: Date,
  devices: string,
  parameter: unknown,
): Promise<number> {
  const day = morningPushDay(now);
  if (!day) return 0;
  const { rowCount } = await db.query(
    `with owed as (
       update devices v set morning_on = $1 where ${devices} returning id)
     insert into pushes (device_id, id, created_at, review_at)
     select id, gen_random_uuid(), $2, $3 from owed`,
    [day, kstInstant(day, MORNING), now, parameter],
  );
  return rowCount ?? 0;
}

/** Queues the device's morning push, if it is owed one. */
export const queueMorningPush = (
  db: Queryable,
  deviceId: string,
  now: Date,
): Promise<number> =>
  queueFor(db, now, `v.id = $4 and ${owedMorningPush('$1')}`, deviceId);

/**
 * The same for up to `limit` devices with a push address. The others get
 * theirs when they ask, so a phone that is gone costs nothing.
 */
export const queueMorningPushes = (
  db: Queryable,
  limit: number,
  now: Date,
): Promise<number> =>
  queueFor(
    db,
    now,
    `v.id = any(array(
       select owed.id from reports r cross join lateral (
         select v.id from devices v
         where v.push_token is not null and ${LACKS_PUSH}
         order by v.morning_on limit $4 for no key update skip locked) owed
       where r.date = $1 limit $4))`,
    limit,
  );
