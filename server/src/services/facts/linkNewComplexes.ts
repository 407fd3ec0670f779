import type { Complex } from '@jipkkachi/core';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { copyRows } from '../../db/copy.ts';
import { raiseDataVersion } from '../../db/dataVersion.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { addressIn } from './matching/addresses.ts';
import {
  matchComplexes,
  type FeedComplex,
  type Listing,
} from './matching/matchComplexes.ts';
import { lockFacts, syncRows } from './syncRows.ts';

/** Notes the districts whose complexes have changed as matched, and lists them. */
async function takeChangedDistricts(db: Queryable): Promise<string[]> {
  const rows = await selectRows<{ code: string }>(
    db,
    `insert into matched_districts
     select region_code, sum(hashtextextended(c::text, 0)) from complexes c
     where exists (select from listings) group by region_code
     on conflict (region_code) do update set digest = excluded.digest
       where matched_districts.digest <> excluded.digest
     returning region_code as code`,
  );
  return rows.map(({ code }) => code);
}

const readListings = (db: Queryable, districts: string[]): Promise<Listing[]> =>
  selectRows<Listing>(
    db,
    `select code, name, address, year_built as "yearBuilt", rental
     from listings where address->'districts' ?| $1`,
    [districts],
  );

async function readComplexes(
  db: Queryable,
  districts: string[],
): Promise<FeedComplex[]> {
  const rows = await selectRows<Complex & { road: string | null }>(
    db,
    `select id, name, region_code as "regionCode", dong_name as "dongName", lot,
            road_address as road, year_built as "yearBuilt"
     from complexes where region_code = any($1)`,
    [districts],
  );
  return rows.map(
    ({ id, name, yearBuilt, regionCode, dongName, lot, road }) => ({
      id,
      name,
      yearBuilt,
      address: addressIn(
        [regionCode],
        [`${dongName} ${lot ?? ''}`],
        [road ?? ''],
      ),
    }),
  );
}

/** By whole districts, as a newcomer can put a neighbour's match in doubt. */
async function matchChangedDistricts(
  connection: pg.ClientBase,
): Promise<boolean> {
  const districts = await takeChangedDistricts(connection);
  if (districts.length === 0) return false;
  const matches = matchComplexes(
    await readComplexes(connection, districts),
    await readListings(connection, districts),
  );
  await connection.query(
    `create temp table rematched on commit drop as
     select id from complexes where region_code = any($1)`,
    [districts],
  );
  await connection.query(
    'create temp table new_matches (like listing_matches) on commit drop',
  );
  await copyRows(
    connection,
    'new_matches',
    matches.map(({ complexId, code, certain }) => [complexId, code, certain]),
  );
  return syncRows(
    connection,
    'listing_matches',
    'table new_matches',
    'complex_id in (table rematched)',
  );
}

/** After the listings have changed. The caller holds the facts lock. */
export async function matchEveryComplex(
  connection: pg.ClientBase,
): Promise<void> {
  await connection.query('delete from matched_districts');
  await matchChangedDistricts(connection);
}

/** Gives complexes that are new, renamed or moved their imported facts. */
export async function linkNewComplexes({ db }: Context): Promise<void> {
  await db.transaction(async connection => {
    await lockFacts(connection);
    if (await matchChangedDistricts(connection)) {
      await raiseDataVersion(connection);
    }
  });
}
