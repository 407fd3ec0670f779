import type { ComplexFacts } from '@jipkkachi/core';
import type { Database } from '../../db/database.ts';
import { selectOne } from '../../db/sql.ts';
import { schoolsNear, zonesContaining } from './nearby/schools.ts';
import { stationsNear } from './nearby/stations.ts';

// K-apt's own workbook comes first; the Seoul file is a copy that fills gaps.
const OWN_FACTS = `
with home as materialized (
  select location from complex_locations where complex_id = $1
)
select
  round(home.location[1]::numeric, 6) as lat,
  round(home.location[0]::numeric, 6) as lng,
  coalesce(k.units, s.units) as units,
  coalesce(k.builder, s.builder) as builder,
  coalesce(k.heating, s.heating) as heating,
  round(coalesce(k.parking_spaces::numeric / k.units,
                 s.parking_spaces::numeric / s.units), 2) as "parkingPerUnit",
  round(f.total_won / a.area_m2) as "feePerM2",
  f.month as "feeMonth"
from (select) one_row
left join home on true
left join listing_matches m on m.complex_id = $1 and m.certain
left join listings k on k.code = m.code and k.source = 'kapt'
left join listings s on s.code = m.code and s.source = 'seoul'
left join billed_areas a on a.code = m.code
left join common_fees f on f.code = a.code`;

/** What no imported file says is null or empty. */
export async function findFacts(
  { pool }: Database,
  complexId: string,
): Promise<ComplexFacts> {
  const own = await selectOne<Omit<ComplexFacts, 'pois' | 'schoolDistricts'>>(
    pool,
    OWN_FACTS,
    [complexId],
  );
  const { lng, lat } = own;
  if (lng === null || lat === null) {
    return { ...own, pois: [], schoolDistricts: [] };
  }
  const [stations, zones] = await Promise.all([
    stationsNear(pool, { lng, lat }),
    zonesContaining(pool, { lng, lat }),
  ]);
  const schools = await schoolsNear(pool, { lng, lat }, zones);
  return { ...own, pois: [...stations, ...schools], schoolDistricts: zones };
}
