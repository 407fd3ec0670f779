import { distance } from '@turf/distance';

export interface Point {
  lng: number;
  lat: number;
}

/** A degree of longitude at the country's northern tip, where it is shortest. */
const SHORTEST_DEGREE_M = 86_000;

export const metresBetween = (a: Point, b: Point): number =>
  Math.round(distance([a.lng, a.lat], [b.lng, b.lat], { units: 'meters' }));

export const isInKorea = ({ lng, lat }: Point): boolean =>
  lng > 124 && lng < 132 && lat > 33 && lat < 39;

export const pointLiteral = ({ lng, lat }: Point): string => `(${lng},${lat})`;

/** In plain degrees, PostgreSQL's tolerance puts a point 50 m out on the edge. */
const RING_UNITS_PER_DEGREE = 1e6;

export function ringLiteral(ring: Point[]): string {
  const corners = ring
    .flatMap(({ lng, lat }) => [lng, lat])
    .map(degrees => Math.round(degrees * RING_UNITS_PER_DEGREE));
  return `(${corners.join()})`;
}

/** SQL for an area that holds every point within `metres` of `point`. */
export const sqlAround = (point: string, metres: number): string =>
  `circle(${point}, ${metres / SHORTEST_DEGREE_M})`;

/** SQL that is true if the school zone contains `point`. */
export const sqlZoneContains = (zone: string, point: string): string =>
  `${zone}.bounds @> box(${point}) and (
    select count(*) % 2 = 1 from unnest(${zone}.rings) ring
    where ring @> (${point} * point(${RING_UNITS_PER_DEGREE}, 0))
  )`;
