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

export const dealSchema = z.object({
  id: dealIdSchema,
  complexId: complexIdSchema,
  complexName: z.string(),
  regionCode: regionCodeSchema,
  dongName: z.string(),
  dealDate: daySchema,
  priceManwon: z.int().positive(),
  areaM2: z.number().positive(),
  sizeBand: sizeBandSchema,
  floor: z.int().nullable(),
  /** Null for a deal that was never seen live. */
  filedOn: daySchema.nullable(),
  cancelled: z.boolean(),
  /** Counts as cancelled only because it left the feed: "no longer listed". */
  unlisted: z.boolean(),
  direct: z.boolean(),
  /** Live feed rows with this deal's key; above one it shows as "×3". */
  liveRows: countSchema,
  isRecord: z.boolean(),
  prevPeakManwon: z.int().positive().nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

const peakSchema = dealSchema.pick({
  priceManwon: true,
  dealDate: true,
  floor: true,
  areaM2: true,
});
export type Peak = z.infer<typeof peakSchema>;

export const evidencedDealSchema = dealSchema.extend({
  ...historyDepthSchema.shape,
  /** The deal that set `prevPeakManwon`. */
  prevPeak: peakSchema.nullable(),
  /** This size's own earlier peak, if `prevPeak` is of another size. */
  sameSizePeak: peakSchema.nullable(),
});
export type EvidencedDeal = z.infer<typeof evidencedDealSchema>;

export const dealPageSchema = z.object({
  deals: z.array(dealSchema),
  nextCursor: cursorSchema.nullable(),
});
export type DealPage = z.infer<typeof dealPageSchema>;
