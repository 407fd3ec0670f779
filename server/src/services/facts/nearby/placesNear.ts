import { selectRows, type Queryable } from '../../../db/sql.ts';
import { metresBetween, sqlAround, type Point } from '../geometry.ts';

/** About half an hour on foot. */
export const NEARBY_M = 2000;

export interface Place extends Point {
  name: string;
  distanceM: number;
}

/** The table's rows within `metres` of `home`, nearest first. */
export async function placesNear<Details extends object>(
  db: Queryable,
  table: 'station_stops' | 'schools',
  home: Point,
  metres: number,
): Promise<(Place & Details)[]> {
  const rows = await selectRows<Omit<Place, 'distanceM'> & Details>(
    db,
    `select *, location[0] as lng, location[1] as lat from ${table}
     where location <@ ${sqlAround('point($1, $2)', metres)} order by name`,
    [home.lng, home.lat],
  );
  return rows
    .map(row => ({ ...row, distanceM: metresBetween(home, row) }))
    .filter(({ distanceM }) => distanceM <= metres)
    .sort((a, b) => a.distanceM - b.distanceM);
}
