import {
  addMonths,
  firstDayOf,
  monthOf,
  type Day,
  type Month,
} from '@jipkkachi/core';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import { FULL_LOAD_MONTHS } from '../loads/loadKinds.ts';
import { sameKey } from './staging.ts';

interface Move {
  complexId: string;
  district: string;
  /** Set if the deal belongs to a report. */
  newsDay: Day | null;
}

interface Reading {
  district: string;
  day: Day;
  months: Month[];
  heldElsewhere: string[];
}

const STAGED_IDS =
  'array(select deal_id from differences where deal_id is not null)';

const RETURNING_MOVE = `returning d.complex_id as "complexId",
  d.region_code as district, case when d.is_news then d.filed_on end as "newsDay"`;

/** Whether the last read of its stored district showed the deal `d`. */
const STILL_RETURNED = `d.missing_since is null and exists (
  select from month_reads m join regions r on r.code = m.region_code
  where m.region_code = d.region_code
    and m.month = to_char(d.deal_date, 'YYYY-MM') and m.last_row_count > 0)`;

async function sharesDeals(db: Queryable, district: string): Promise<boolean> {
  const { shares } = await selectOne<{ shares: boolean }>(
    db,
    `select exists (select from deals where also_in_region = $1) or exists (
       select from deals where id = any(${STAGED_IDS})
         and (region_code <> $1 or also_in_region is not null)) as shares`,
    [district],
  );
  return shares;
}

/** Takes over the returned deals that their stored district has let go. */
const claimDeals = (db: Queryable, district: string): Promise<Move[]> =>
  selectRows(
    db,
    `update deals d set region_code = $1, also_in_region = null
     from differences x
     where d.id = x.deal_id and d.region_code <> $1 and (
       not (${STILL_RETURNED})
       or $1 = (select region_code from complexes where id = d.complex_id))
     ${RETURNING_MOVE}`,
    [district],
  );

/** Noting a second district makes a move the same in either reading order. */
async function noteSharedDeals(
  db: Queryable,
  { district, months }: Reading,
): Promise<void> {
  await db.query(
    `with no_longer as (
       update deals d set also_in_region = null
       where also_in_region = $1 and to_char(deal_date, 'YYYY-MM') = any($2)
         and not exists (select from incoming i where ${sameKey('d', 'i')})
     )
     update deals d set also_in_region = $1
     where id = any(${STAGED_IDS})
       and region_code <> $1 and also_in_region is distinct from $1`,
    [district, months],
  );
}

/** A missing deal that a second district returns has moved, not vanished. */
const handOverDeals = (db: Queryable): Promise<Move[]> =>
  selectRows(
    db,
    `with moved as (
       delete from differences x using deals d
       where d.id = x.deal_id and x.live_rows is null
         and d.also_in_region is not null
       returning d.id
     )
     update deals d set region_code = also_in_region, also_in_region = null
     from moved where d.id = moved.id
     ${RETURNING_MOVE}`,
  );

/** A complex follows, with its older deals, once its district returns none. */
const moveComplexes = (
  db: Queryable,
  candidates: Map<string, string>,
  since: Day,
): Promise<Move[]> =>
  selectRows(
    db,
    `with moved as (
       update complexes c set region_code = target.district
       from unnest($1::text[], $2::text[]) as target (id, district), complexes old
       where c.id = target.id and old.id = c.id
         and c.region_code <> target.district and not exists (
           select from deals d
           where d.complex_id = c.id and d.region_code = c.region_code
             and d.deal_date >= $3 and ${STILL_RETURNED})
       returning c.id, c.region_code, old.region_code as left_district
     ), followed as (
       update deals d set region_code = moved.region_code, also_in_region = null
       from moved
       where d.complex_id = moved.id and d.region_code = moved.left_district
       ${RETURNING_MOVE}
     )
     select * from followed union select id, region_code, null from moved`,
    [[...candidates.keys()], [...candidates.values()], since],
  );

/** Moves what was recoded between districts. Runs on the staged differences. */
export async function relocate(
  db: Queryable,
  reading: Reading,
): Promise<Move[]> {
  const { district, day, months, heldElsewhere } = reading;
  if (heldElsewhere.length === 0 && !(await sharesDeals(db, district)))
    return [];
  const claimed = await claimDeals(db, district);
  await noteSharedDeals(db, reading);
  const moves = [...claimed, ...(await handOverDeals(db))];

  const candidates = new Map([
    ...heldElsewhere.map(id => [id, district] as const),
    ...moves.map(move => [move.complexId, move.district] as const),
  ]);
  const oldestWatched = months.reduce(
    (oldest, month) => (month < oldest ? month : oldest),
    addMonths(monthOf(day), 1 - FULL_LOAD_MONTHS),
  );
  return moves.concat(
    await moveComplexes(db, candidates, firstDayOf(oldestWatched)),
  );
}
