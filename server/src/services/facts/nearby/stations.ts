import type { ComplexPoi } from '@jipkkachi/core';
import type { Queryable } from '../../../db/sql.ts';
import { metresBetween, type Point } from '../geometry.ts';
import { NEARBY_M, placesNear, type Place } from './placesNear.ts';

const MAX_STATIONS = 3;
/** Wider than an interchange, narrower than the gap between the two 신촌. */
const SAME_STATION_M = 600;

/** A stop is one line's platform; a station is as near as its nearest stop. */
export async function stationsNear(
  db: Queryable,
  home: Point,
): Promise<ComplexPoi[]> {
  const stops = await placesNear<{ line: string }>(
    db,
    'station_stops',
    home,
    NEARBY_M + SAME_STATION_M,
  );
  const stations: (Place & { lines: Set<string> })[] = [];
  for (const stop of stops) {
    const station = stations.find(
      known =>
        known.name === stop.name &&
        metresBetween(known, stop) <= SAME_STATION_M,
    );
    if (station) station.lines.add(stop.line);
    else stations.push({ ...stop, lines: new Set([stop.line]) });
  }
  return stations
    .filter(({ distanceM }) => distanceM <= NEARBY_M)
    .slice(0, MAX_STATIONS)
    .map(({ name, distanceM, lines }) => ({
      kind: 'subway',
      name,
      distanceM,
      lines: [...lines].sort(),
      schoolLevel: null,
      schoolDistrict: null,
    }));
}
