import { districtRings, type LngLat } from '@jipkkachi/core/outlines';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import { isInKorea, type Point } from '../geometry.ts';

export interface PointCells {
  lng: number | null;
  lat: number | null;
}

type Located =
  { point: Point; problem?: never } | { point?: never; problem: string };

function isWithin(point: LngLat, rings: LngLat[][], marginM: number): boolean {
  const metresTo = (coordinates: LngLat[]): number =>
    pointToLineDistance(
      point,
      { type: 'LineString', coordinates },
      { units: 'meters', method: 'planar' },
    );
  return (
    rings.some(ring =>
      booleanPointInPolygon(point, { type: 'Polygon', coordinates: [ring] }),
    ) || rings.some(ring => metresTo(ring) <= marginM)
  );
}

/** A row's point, or why it cannot be used. `districts` may be unknown. */
export function locate(
  { lng, lat }: PointCells,
  districts: string[],
  marginM: number,
): Located {
  if (lng === null || lat === null) return { problem: 'no point' };
  if (!isInKorea({ lng, lat })) return { problem: 'point outside Korea' };
  const rings = districts.flatMap(districtRings);
  return rings.length === 0 || isWithin([lng, lat], rings, marginM)
    ? { point: { lng, lat } }
    : { problem: 'point outside its district' };
}
