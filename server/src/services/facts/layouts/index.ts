import { kaptAreas, kaptFees } from './fees.ts';
import { kaptBasics, seoulComplexes } from './listings.ts';
import { schools, stations } from './places.ts';
import { parcels, schoolZones } from './shapes.ts';

/** The first that fits is taken, so those with more columns come first. */
export const TABLE_LAYOUTS = [
  seoulComplexes,
  kaptBasics,
  schools,
  stations,
  kaptFees,
  kaptAreas,
];

export const SHAPE_LAYOUTS = [schoolZones, parcels];
