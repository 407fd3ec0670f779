import { z } from 'zod';
import {
  complexIdSchema,
  countSchema,
  cursorSchema,
  daySchema,
  dealIdSchema,
  historyDepthSchema,
  regionCodeSchema,
  sizeBandSchema,
} from './common.ts';
import { dealPageSchema, dealSchema, evidencedDealSchema } from './deals.ts';
import { complexFactsSchema } from './facts.ts';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 60;

const complexSchema = z.object({
  id: complexIdSchema,
  name: z.string(),
  regionCode: regionCodeSchema,
  dongName: z.string(),
  lot: z.string().nullable(),
  yearBuilt: z.int().nullable(),
});
export type Complex = z.infer<typeof complexSchema>;

/** GET /complexes */
export const searchQuerySchema = z.object({
  q: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
});

export const searchResultSchema = z.object({
  complexes: z.array(complexSchema),
  hasMore: z.boolean(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

const sizeQuerySchema = z.coerce.number().int().min(0).max(99_999);

/** GET /complexes/:id */
export const complexQuerySchema = z
  .object({
    /** Ignored unless the deal is this complex's, and in `band` and `size`. */
    dealId: dealIdSchema.optional(),
    /** By default that deal's, else the last filed live deal's. */
    band: sizeBandSchema.optional(),
    size: sizeQuerySchema.optional(),
  })
  .refine(({ band, size }) => band !== undefined || size === undefined, {
    path: ['size'],
    message: 'Expected a band with it',
  });
export type ComplexQuery = z.infer<typeof complexQuerySchema>;

/** A size band, which may be narrowed to one size in whole m². */
const dealFilterSchema = z.object({
  band: sizeBandSchema,
  size: countSchema.nullable(),
});
export type DealFilter = z.infer<typeof dealFilterSchema>;

/** How many days before today each chart starts. */
export const CHART_RANGE_DAYS = { '1y': 365, '3y': 1096, all: Infinity };
export type ChartRange = keyof typeof CHART_RANGE_DAYS;

const chartPointSchema = dealSchema.pick({
  id: true,
  dealDate: true,
  priceManwon: true,
  areaM2: true,
  floor: true,
  direct: true,
  isRecord: true,
});
export type ChartPoint = z.infer<typeof chartPointSchema>;

const chartSchema = z.object({
  /** Live deals in the range; `points` is thinned if there are many. */
  dealCount: countSchema,
  points: z.array(chartPointSchema),
  /** The market price, from all deals, at even steps up to today. */
  median: z.array(z.object({ date: daySchema, priceManwon: countSchema })),
});
export type PriceChart = z.infer<typeof chartSchema>;

export const complexDetailSchema = complexSchema.extend({
  ...complexFactsSchema.shape,
  ...historyDepthSchema.shape,
  ...dealPageSchema.shape,
  /** The day of the reply, on which the charts end. */
  date: daySchema,
  /** The bands, and the sizes in them, that ever had a deal. */
  bands: z.array(
    z.object({ sizeBand: sizeBandSchema, sizes: z.array(countSchema) }),
  ),
  filter: dealFilterSchema,
  /** The deal asked for, else the filter's last filed live one. */
  focus: evidencedDealSchema.nullable(),
  charts: z.object({ '1y': chartSchema, '3y': chartSchema, all: chartSchema }),
});
export type ComplexDetail = z.infer<typeof complexDetailSchema>;

/** GET /complexes/:id/deals answers with a DealPage. */
export const complexDealsQuerySchema = z.object({
  band: sizeBandSchema,
  size: sizeQuerySchema.optional(),
  cursor: cursorSchema,
});
export type ComplexDealsQuery = z.infer<typeof complexDealsQuerySchema>;
