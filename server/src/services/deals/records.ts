import type { Day } from '@jipkkachi/core';
import type { Queryable } from '../../db/sql.ts';

const LIVE_IN_SERIES = `complex_id = series.complex_id
  and size_band = series.size_band and not cancelled`;

/**
 * Brings peaks and records in line after these deals became live or ceased to
 * be. Only deals filed from the earliest change on can differ, so a morning
 * rewrites a few rows however long the history is.
 */
export async function recomputeRecords(
  db: Queryable,
  dealIds: number[],
  day: Day,
): Promise<void> {
  await db.query(
    `update deals
     set record_withdrawn_on = case when cancelled and is_record then $2::date end,
         is_record = false, prev_peak_manwon = null
     where id = any($1::bigint[]) and (cancelled or record_withdrawn_on is not null)`,
    [dealIds, day],
  );
  await db.query(
    `with series as (
       select complex_id, size_band, min(filed_on) as since
       from deals where id = any($1::bigint[]) group by 1, 2
     ), stale as materialized (
       select later.id, greatest(earlier.peak, later.peak) as peak
       from series,
       lateral (select max(price_manwon) as peak from deals
                where ${LIVE_IN_SERIES} and filed_on < series.since) earlier,
       lateral (select id, prev_peak_manwon, max(price_manwon) over (
                  order by filed_on, deal_date
                  groups between unbounded preceding and 1 preceding) as peak
                from deals
                where ${LIVE_IN_SERIES} and filed_on >= series.since) later
       where later.prev_peak_manwon
         is distinct from greatest(earlier.peak, later.peak)
     )
     update deals
     set prev_peak_manwon = stale.peak,
         is_record = coalesce(price_manwon > stale.peak, false)
     from stale where deals.id = stale.id`,
    [dealIds],
  );
}
