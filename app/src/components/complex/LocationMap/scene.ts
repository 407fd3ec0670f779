import {
  boundsOf,
  OUTLINES,
  outlineOf,
  type Bounds,
  type LngLat,
  type Outline,
} from '@jipkkachi/core/outlines';

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export interface Shape {
  codes: string[];
  /** An SVG path. */
  path: string;
  middle: Point;
  width: number;
}

/** All that a map shows, in points from its top left corner. */
export interface Scene {
  size: Size;
  /** Missing for a district that is newer than this version of the app. */
  district: Shape | undefined;
  neighbours: Shape[];
  pin: Point | undefined;
  scale: { km: number; width: number };
}

/** Leaves room for a pin that stands on the district's northern edge. */
const MARGIN = 36;
const KM_PER_DEGREE_OF_LATITUDE = 111;
const SMALLEST_SPAN_DEGREES = 0.03;
const SURROUNDINGS_DEGREES = 0.08;
const SCALE_STEPS_KM = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const SHORTEST_SCALE_BAR = 28;

const cornersOf = ({ west, south, east, north }: Bounds): LngLat[] => [
  [west, north],
  [east, south],
];

function frameOf(district?: Outline, location?: LngLat): Bounds {
  if (!location) {
    return (
      district?.frame ??
      boundsOf(OUTLINES.flatMap(({ frame }) => cornersOf(frame)))
    );
  }
  if (district) return boundsOf([...cornersOf(district.frame), location]);
  const [lng, lat] = location;
  return boundsOf([
    [lng, lat - SURROUNDINGS_DEGREES],
    [lng, lat + SURROUNDINGS_DEGREES],
  ]);
}

/** Across one district, a flat map with narrowed longitudes is exact enough. */
function fit({ west, south, east, north }: Bounds, { width, height }: Size) {
  const centreLng = (west + east) / 2;
  const centreLat = (south + north) / 2;
  const narrowing = Math.cos((centreLat * Math.PI) / 180);
  const zoomFor = (length: number, degrees: number) =>
    (length - 2 * MARGIN) / Math.max(degrees, SMALLEST_SPAN_DEGREES);
  const pointsPerDegree = Math.min(
    zoomFor(width, (east - west) * narrowing),
    zoomFor(height, north - south),
  );
  return {
    pointsPerKm: pointsPerDegree / KM_PER_DEGREE_OF_LATITUDE,
    project: ([lng, lat]: LngLat): Point => ({
      x: width / 2 + (lng - centreLng) * narrowing * pointsPerDegree,
      y: height / 2 - (lat - centreLat) * pointsPerDegree,
    }),
  };
}

export function sceneOf(
  regionCode: string,
  location: LngLat | undefined,
  size: Size,
): Scene {
  const district = outlineOf(regionCode);
  const { project, pointsPerKm } = fit(frameOf(district, location), size);
  const cornersOnMap = (bounds: Bounds) =>
    cornersOf(bounds).map(project) as [Point, Point];

  function isInView({ bounds }: Outline): boolean {
    const [first, last] = cornersOnMap(bounds);
    return (
      first.x < size.width && first.y < size.height && last.x > 0 && last.y > 0
    );
  }

  function pathOf(ring: LngLat[]): string {
    const points = ring
      .map(project)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${points.join('L')}Z`;
  }

  function shapeOf({ codes, rings, middle, frame }: Outline): Shape {
    const [first, last] = cornersOnMap(frame);
    return {
      codes,
      path: rings().map(pathOf).join(''),
      middle: project(middle),
      width: last.x - first.x,
    };
  }

  const km =
    SCALE_STEPS_KM.find(step => step * pointsPerKm >= SHORTEST_SCALE_BAR) ??
    Math.max(...SCALE_STEPS_KM);

  return {
    size,
    district: district && shapeOf(district),
    neighbours: OUTLINES.filter(
      outline => outline !== district && isInView(outline),
    ).map(shapeOf),
    pin: location && project(location),
    scale: { km, width: km * pointsPerKm },
  };
}
