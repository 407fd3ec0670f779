import { selectRows, type Queryable } from '../../db/sql.ts';
import type { Sale } from '../feed/readSale.ts';

// Rows of one complex can disagree on its address, and come in any order.
const tieBreaker = (sale: Sale): string =>
  [sale.roadAddress, sale.parcelNumber, sale.lot, sale.name].join();

const isLater = (sale: Sale, other: Sale): boolean =>
  sale.dealDate === other.dealDate
    ? tieBreaker(sale) > tieBreaker(other)
    : sale.dealDate > other.dealDate;

function latestSales(sales: Sale[]): Sale[] {
  const latest = new Map<string, Sale>();
  for (const sale of sales) {
    const other = latest.get(sale.complexId);
    if (!other || isLater(sale, other)) latest.set(sale.complexId, sale);
  }
  return [...latest.values()];
}

export interface StoredComplexes {
  changedCount: number;
  /** Those that this district returned but another district holds. */
  heldElsewhere: string[];
}

/** Describes each complex by its latest sale. A backfill only adds new ones. */
export async function storeComplexes(
  db: Queryable,
  { district, isBackfill }: { district: string; isBackfill: boolean },
  sales: Sale[],
): Promise<StoredComplexes> {
  const latest = latestSales(sales);
  const columns = (
    [
      'complexId',
      'name',
      'dongName',
      'lot',
      'parcelNumber',
      'roadAddress',
      'yearBuilt',
    ] as const
  ).map(field => latest.map(sale => sale[field]));

  const rows = await selectRows<{ id: string; elsewhere: boolean }>(
    db,
    `with seen as (
       select s.id, s.name, coalesce(c.region_code, $1) as region_code,
              coalesce(nullif(s.dong_name, ''), c.dong_name, '') as dong_name,
              coalesce(s.lot, c.lot) as lot,
              coalesce(s.parcel_number, c.parcel_number) as parcel_number,
              coalesce(s.road_address, c.road_address) as road_address,
              coalesce(s.year_built, c.year_built) as year_built,
              c as stored
       from unnest($3::text[], $4::text[], $5::text[], $6::text[], $7::text[],
                   $8::text[], $9::smallint[])
         as s (id, name, dong_name, lot, parcel_number, road_address, year_built)
       left join lateral (select * from complexes where id = s.id offset 0) c on true
     ), written as (
       insert into complexes (id, name, region_code, dong_name, lot,
                              parcel_number, road_address, year_built)
       select id, name, region_code, dong_name, lot, parcel_number,
              road_address, year_built
       from seen
       where (stored).id is null or (not $2 and region_code = $1 and
         (name, dong_name, lot, parcel_number, road_address, year_built)
         is distinct from
         ((stored).name, (stored).dong_name, (stored).lot,
          (stored).parcel_number, (stored).road_address, (stored).year_built))
       on conflict (id) do update
       set name = excluded.name, dong_name = excluded.dong_name,
           lot = excluded.lot, parcel_number = excluded.parcel_number,
           road_address = excluded.road_address, year_built = excluded.year_built
       returning id
     )
     select id, false as elsewhere from written
     union all select id, true from seen where region_code <> $1`,
    [district, isBackfill, ...columns],
  );
  const heldElsewhere = rows.filter(row => row.elsewhere).map(row => row.id);
  return { changedCount: rows.length - heldElsewhere.length, heldElsewhere };
}
