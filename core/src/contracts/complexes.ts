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
export const complexQuerySchema = z.object({
  dealId: dealIdSchema.optional(),
  band: sizeBandSchema.optional(),
  size: sizeQuerySchema.optional(),
});
export type ComplexQuery = z.infer<typeof complexQuerySchema>;

const chartSchema = z.object({
  dealCount: countSchema,
  points: z.array(
    dealSchema.pick({
      id: true,
      dealDate: true,
      priceManwon: true,
      areaM2: true,
      floor: true,
      direct: true,
      isRecord: true,
    }),
  ),
  median: z.array(z.object({ date: daySchema, priceManwon: countSchema })),
});

export const complexDetailSchema = complexSchema.extend({
  ...complexFactsSchema.shape,
  ...historyDepthSchema.shape,
  ...dealPageSchema.shape,
  bands: z.array(
    z.object({ sizeBand: sizeBandSchema, sizes: z.array(countSchema) }),
  ),
  filter: z.object({ band: sizeBandSchema, size: countSchema.nullable() }),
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
