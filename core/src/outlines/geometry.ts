export type LngLat = [lng: number, lat: number];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** An `Outline` as it is stored. Bounds are their two corners. */
export interface PackedOutline {
  codes: string[];
  middle: number[];
  bounds: number[];
  frame: number[];
  rings: number[][];
}

/** One step is about ten metres. */
const STEPS_PER_DEGREE = 10_000;

export function boundsOf(points: LngLat[]): Bounds {
  const lngs = points.map(([lng]) => lng);
  const lats = points.map(([, lat]) => lat);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

/** Stores each point as whole steps east and north of the one before. */
export function packPoints(points: LngLat[]): number[] {
  const steps = points
    .flatMap(([lng, lat]) => [lng, lat])
    .map(degrees => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

export function unpackPoints(packed: number[]): LngLat[] {
  const points: LngLat[] = [];
  let east = 0;
  let north = 0;
  for (let index = 0; index < packed.length; index += 2) {
    east += packed[index]!;
    north += packed[index + 1]!;
    points.push([east / STEPS_PER_DEGREE, north / STEPS_PER_DEGREE]);
  }
  return points;
}
