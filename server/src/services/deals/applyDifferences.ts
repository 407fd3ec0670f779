import type { Day } from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../db/sql.ts';

/** A deal that became live, or ceased to be. */
export interface Transition {
  id: number;
  kind: 'news' | 'history' | 'returned' | 'cancelled' | 'unlisted';
}

/** Rows vanish from the feed and come back days later. */
const MISSING_GRACE_DAYS = 7;

const FILING_DAY = `case when x.live_rows = 0 then null
  when x.is_news then $1::date else x.deal_date end`;

const ADD_NEW = `
  insert into deals (complex_id, region_code, deal_date, price_manwon, area_m2,
    floor, size_band, live_rows, direct, cancelled, is_news, filed_on)
  select complex_id, $2, deal_date, price_manwon, area_m2, floor, size_band,
    live_rows, direct, live_rows = 0, is_news and live_rows > 0, ${FILING_DAY}
  from differences x where deal_id is null
  order by complex_id, x.deal_date, price_manwon, area_m2, floor
  returning id,
    case when cancelled then null when is_news then 'news' else 'history' end as kind`;

const UPDATE_RETURNED = `
  update deals d
  set live_rows = x.live_rows, direct = x.direct, cancelled = x.live_rows = 0,
      missing_since = null, filed_on = coalesce(d.filed_on, ${FILING_DAY}),
      is_news = d.is_news or (d.filed_on is null and x.is_news and x.live_rows > 0)
  from differences x join deals old on old.id = x.deal_id
  where d.id = x.deal_id and x.live_rows is not null
  returning d.id, case
    when d.cancelled = old.cancelled then null
    when d.cancelled then 'cancelled'
    when old.filed_on is not null then 'returned'
    when d.is_news then 'news' else 'history' end as kind`;

const NOTE_MISSING = `
  update deals d
  set missing_since = coalesce(d.missing_since, $1),
      cancelled = d.cancelled or d.missing_since is not null
  from differences x
  where $3 and d.id = x.deal_id and x.live_rows is null and (
    d.missing_since is null
    or (not d.cancelled and $1::date - d.missing_since >= ${MISSING_GRACE_DAYS}))
  returning d.id, case when d.missing_since < $1 then 'unlisted' end as kind`;

/** Writes the staged differences, and returns one entry per changed deal. */
export const applyDifferences = (
  db: Queryable,
  options: { district: string; day: Day; trustAbsence: boolean },
): Promise<(Transition | { kind: null })[]> =>
  selectRows(
    db,
    `with added as (${ADD_NEW}), returned as (${UPDATE_RETURNED}),
          missing as (${NOTE_MISSING})
     table added union all table returned union all table missing`,
    [options.day, options.district, options.trustAbsence],
  );
