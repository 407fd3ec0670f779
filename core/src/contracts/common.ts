import { z } from 'zod';
import { SIZE_BANDS } from '../areas.ts';

export const daySchema = z.iso
  .date('Expected a date as YYYY-MM-DD')
  .refine(day => day >= '1900', 'Expected a date after 1900');
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instantSchema = z.iso.datetime();
export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');
export const countSchema = z.int().nonnegative();

export const regionCodeSchema = z
  .string()
  .regex(/^\d{5}$/, 'Expected a five-digit region code');
/** The feed's `aptSeq`, which is opaque. */
export const complexIdSchema = z
  .string()
  .regex(/^[ -~\u00a0-\ud7ff]{1,64}$/, 'Expected a complex id');
export const dealIdSchema = z
  .string()
  .regex(/^\d{1,18}$/, 'Expected a deal id');
export const cursorSchema = z.string().min(1).max(200);
export const sizeBandSchema = z.enum(SIZE_BANDS);

export const languageSchema = z.enum(['ko', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** The body of every 4xx and 5xx reply. */
export const errorReplySchema = z.object({
  message: z.string(),
  code: z.string().optional(),
});

/** How far today's load has come for a region. */
export const loadStatusSchema = z.object({
  date: daySchema,
  state: z.enum(['pending', 'partial', 'complete']),
});
export type LoadStatus = z.infer<typeof loadStatusSchema>;

export const historyDepthSchema = z.object({
  /** Records are "highest since" this month, and no more than that. */
  historySince: monthSchema.nullable(),
  /** False while the backfill is unfinished. */
  historyComplete: z.boolean(),
});
export type HistoryDepth = z.infer<typeof historyDepthSchema>;
