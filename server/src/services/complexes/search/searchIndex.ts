import type { Complex } from '@jipkkachi/core';
import PQueue from 'p-queue';
import type { Database } from '../../../db/database.ts';
import { selectOne, selectRows } from '../../../db/sql.ts';
import { districtNames, placeNames } from './places.ts';
import { normalize, spellings } from './spelling.ts';

/** The complexes of one 동, with their names in normal form. */
export interface Neighborhood {
  dongName: string;
  /** Every name of the 동, its district and its province. */
  placeNames: string[];
  entries: { complex: Complex; names: string[] }[];
}

interface IndexedDistrict {
  checksum: number;
  neighborhoods: Neighborhood[];
}

// Read afresh each time: the reply cache would keep a stale answer all day.
const readVersion = (db: Database): Promise<{ version: number }> =>
  selectOne(db.pool, 'select version from data_version');

async function indexDistrict(
  db: Database,
  regionCode: string,
): Promise<Neighborhood[]> {
  const complexes = await db.models.Complex.findAll({
    where: { regionCode },
    order: ['dongName', 'name', 'yearBuilt', 'id'],
    raw: true,
  });
  const widerNames = districtNames(regionCode);
  const byDong = new Map<string, Neighborhood>();
  for (const complex of complexes) {
    const neighborhood = byDong.get(complex.dongName) ?? {
      dongName: normalize(complex.dongName),
      placeNames: [...placeNames(complex.dongName), ...widerNames],
      entries: [],
    };
    neighborhood.entries.push({ complex, names: spellings(complex.name) });
    byDong.set(complex.dongName, neighborhood);
  }
  return [...byDong.values()];
}

/**
 * Gives every complex as of the current data version, in address order. A load
 * raises the version hundreds of times, so only changed districts are reread.
 */
export function watchSearchIndex(db: Database): () => Promise<Neighborhood[]> {
  const oneAtATime = new PQueue({ concurrency: 1 });
  let districts = new Map<string, IndexedDistrict>();
  let index: Neighborhood[] = [];
  let indexedVersion: number | undefined;

  async function refresh(): Promise<void> {
    const { version } = await readVersion(db);
    // PostgreSQL gives a row a new xmin whenever it is written.
    const rows = await selectRows<{ code: string; checksum: number }>(
      db.pool,
      `select region_code as code, sum(hashtext(xmin::text)) as checksum
       from complexes group by 1 order by 1`,
    );
    const current = new Map<string, IndexedDistrict>();
    for (const { code, checksum } of rows) {
      const known = districts.get(code);
      current.set(
        code,
        known?.checksum === checksum
          ? known
          : { checksum, neighborhoods: await indexDistrict(db, code) },
      );
    }
    districts = current;
    index = [...current.values()].flatMap(district => district.neighborhoods);
    indexedVersion = version;
  }

  return async () => {
    const { version } = await readVersion(db);
    await oneAtATime.add(async () => {
      if (version !== indexedVersion) await refresh();
    });
    return index;
  };
}
