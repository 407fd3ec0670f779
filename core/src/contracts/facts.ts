import { z } from 'zod';
import { countSchema, monthSchema } from './common.ts';

const poiSchema = z.object({
  kind: z.enum(['subway', 'school']),
  name: z.string(),
  /** In a straight line; no source has walking routes. */
  distanceM: countSchema,
  /** A station's lines; empty for a school. */
  lines: z.array(z.string()),
  schoolLevel: z.enum(['elementary', 'middle', 'high']).nullable(),
  /** The complex's zone, if that zone names this school. */
  schoolDistrict: z.string().nullable(),
});
export type ComplexPoi = z.infer<typeof poiSchema>;

/** What the imported files add to the sale feed. */
export const complexFactsSchema = z.object({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  units: countSchema.nullable(),
  builder: z.string().nullable(),
  heating: z.string().nullable(),
  parkingPerUnit: z.number().nullable(),
  /** In won, for `feeMonth`. */
  feePerM2: countSchema.nullable(),
  feeMonth: monthSchema.nullable(),
  pois: z.array(poiSchema),
  /** The zones that contain the complex. */
  schoolDistricts: z.array(
    z.object({ level: z.enum(['elementary', 'middle']), name: z.string() }),
  ),
});
export type ComplexFacts = z.infer<typeof complexFactsSchema>;
