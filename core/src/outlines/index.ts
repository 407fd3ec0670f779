// An entry point of its own, so that the app reads the outlines only when it
// shows a map.
import {
  boundsOf,
  unpackPoints,
  type Bounds,
  type LngLat,
  type PackedOutline,
} from './geometry.ts';
import asset from './outlines.json';

export { boundsOf, type Bounds, type LngLat };

export interface Outline {
  /** Districts that are newer than the source share their predecessor's. */
  codes: string[];
  /** The point farthest inside, where a name fits best. */
  middle: LngLat;
  bounds: Bounds;
  /** What a map of the district shows: `bounds` without far, small islands. */
  frame: Bounds;
  /** Closed shores and holes alike: fill or test them by the even-odd rule. */
  rings(): LngLat[][];
}

export const OUTLINES: Outline[] = asset.outlines.map(
  ({ codes, middle, bounds, frame, rings }: PackedOutline) => ({
    codes,
    middle: unpackPoints(middle)[0]!,
    bounds: boundsOf(unpackPoints(bounds)),
    frame: boundsOf(unpackPoints(frame)),
    rings: () => rings.map(unpackPoints),
  }),
);

export const outlineOf = (code: string): Outline | undefined =>
  OUTLINES.find(({ codes }) => codes.includes(code));

export const districtRings = (code: string): LngLat[][] =>
  outlineOf(code)?.rings() ?? [];
