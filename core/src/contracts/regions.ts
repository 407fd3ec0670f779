import { z } from 'zod';
import {
  countSchema,
  cursorSchema,
  daySchema,
  loadStatusSchema,
  regionCodeSchema,
  sizeBandSchema,
} from './common.ts';
import { dealPageSchema, dealSchema } from './deals.ts';

const regionSchema = z.object({
  code: regionCodeSchema,
  name: z.string(),
  shortName: z.string(),
  nameEn: z.string(),
  level: z.enum(['province', 'sigungu']),
  parentCode: regionCodeSchema.nullable(),
});
export type Region = z.infer<typeof regionSchema>;

const dayCounts = { dealCount: countSchema, recordCount: countSchema };

/** GET /regions */
export const regionListSchema = z.object({
  /** The day of the counts: the nation's latest report. */
  date: daySchema.nullable(),
  today: loadStatusSchema,
  regions: z.array(regionSchema.extend(dayCounts)),
});
export type RegionList = z.infer<typeof regionListSchema>;

/** GET /regions/:code/deals; the date defaults to today. */
export const regionDayQuerySchema = z.object({ date: daySchema.optional() });
export type RegionDayQuery = z.infer<typeof regionDayQuerySchema>;

export const regionDaySchema = z.object({
  regionCode: regionCodeSchema,
  date: daySchema,
  ...dayCounts,
  /** The nearest days on which the region has deals. */
  previousDate: daySchema.nullable(),
  nextDate: daySchema.nullable(),
  today: loadStatusSchema,
  byVolume: z.array(
    z.object({ dealCount: countSchema, dearestDeal: dealSchema }),
  ),
  byPrice: z.array(dealSchema),
  /** All four bands, each with its first page. */
  bands: z.array(
    dealPageSchema.extend({ sizeBand: sizeBandSchema, dealCount: countSchema }),
  ),
});
export type RegionDay = z.infer<typeof regionDaySchema>;

/** GET /regions/:code/deals/more answers with a DealPage. */
export const regionDealsQuerySchema = z.object({
  date: daySchema,
  band: sizeBandSchema,
  cursor: cursorSchema,
});
export type RegionDealsQuery = z.infer<typeof regionDealsQuerySchema>;
