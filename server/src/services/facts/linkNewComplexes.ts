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

async function readComplexes(db: Queryable): Promise<FeedComplex[]> {
  const rows = await selectRows<Complex & { road: string | null }>(
    db,
    `select id, name, region_code as "regionCode", dong_name as "dongName", lot,
            road_address as road, year_built as "yearBuilt"
     from complexes`,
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

/**
 * Matches every complex afresh, since a newcomer can put a neighbour's match in
 * doubt. The caller holds the facts lock. Returns whether any match changed.
 */
export async function rematch(connection: pg.ClientBase): Promise<boolean> {
  const listings = await selectRows<Listing>(
    connection,
    'select code, name, address, year_built as "yearBuilt", rental from listings',
  );
  if (listings.length === 0) return false;
  const matches = matchComplexes(await readComplexes(connection), listings);
  await connection.query(
    'create temp table new_matches (like listing_matches) on commit drop',
  );
  await copyRows(
    connection,
    'new_matches',
    matches.map(({ complexId, code, certain }) => [complexId, code, certain]),
  );
  return syncRows(connection, 'listing_matches', 'table new_matches');
}

/** Gives complexes that are new, renamed or moved their imported facts. */
export async function linkNewComplexes({ db }: Context): Promise<void> {
  await db.transaction(async connection => {
    await lockFacts(connection);
    if (await rematch(connection)) await raiseDataVersion(connection);
  });
}
