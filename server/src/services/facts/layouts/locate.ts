import { isInKorea, type Point } from '../geometry.ts';

/** A row's point, or why it cannot be used. */
export function locate(
  { lng, lat }: { lng: number | null; lat: number | null },
  _districts: string[],
): { point: Point; problem?: never } | { point?: never; problem: string } {
  if (lng === null || lat === null) return { problem: 'no point' };
  const point = { lng, lat };
  return isInKorea(point) ? { point } : { problem: 'point outside Korea' };
}
