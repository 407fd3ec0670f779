import { z } from 'zod';
import { NATIONWIDE } from '../regions.ts';
import {
  countSchema,
  daySchema,
  errorReplySchema,
  historyDepthSchema,
  loadStatusSchema,
  regionCodeSchema,
} from './common.ts';
import { dealSchema, evidencedDealSchema } from './deals.ts';

/** A median of fewer deals than this is marked as thin. */
export const FIRM_MEDIAN_DEALS = 5;

/** GET /reports */
export const reportQuerySchema = z.object({
  date: daySchema.optional(),
  region: regionCodeSchema.default(NATIONWIDE),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

const temperatureInputsSchema = z.object({
  weekDeals: countSchema,
  weekRecords: countSchema,
  /** All deals of the `baselineWeeks` whole weeks before this one. */
  baselineDeals: countSchema,
  baselineWeeks: countSchema,
});
export type TemperatureInputs = z.infer<typeof temperatureInputsSchema>;

const tableFigures = {
  dealCount: countSchema,
  medianManwonPerM2: countSchema,
  recordCount: countSchema,
};

export const reportSchema = z.object({
  date: daySchema,
  regionCode: regionCodeSchema,
  dealCount: countSchema,
  recordCount: countSchema,
  temperature: z.int().min(0).max(100),
  temperatureInputs: temperatureInputsSchema,
  provisional: z.boolean(),
  topRecords: z.array(evidencedDealSchema),
  bySigungu: z.array(
    z.object({ regionCode: regionCodeSchema, ...tableFigures }),
  ),
  /** Empty unless the region is a district. */
  byDong: z.array(z.object({ dongName: z.string(), ...tableFigures })),
  /** The dearest of the records cancelled since the previous report. */
  corrections: z.array(dealSchema.extend({ withdrawnOn: daySchema })),
  correctionCount: countSchema,
  /** The region's neighbouring reports. */
  previousDate: daySchema.nullable(),
  nextDate: daySchema.nullable(),
  /** Some of the region could not be read on the report's own day. */
  partial: z.boolean(),
  today: loadStatusSchema,
  /** The shallowest history among the districts in the table. */
  ...historyDepthSchema.shape,
});
export type Report = z.infer<typeof reportSchema>;

/** The 404 of GET /reports, which says why there is none. */
export const noReportSchema = errorReplySchema.extend({
  today: loadStatusSchema,
});
export type NoReport = z.infer<typeof noReportSchema>;
