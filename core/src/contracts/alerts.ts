import { z } from 'zod';
import {
  complexIdSchema,
  countSchema,
  cursorSchema,
  dealIdSchema,
  instantSchema,
  regionCodeSchema,
} from './common.ts';
import { dealSchema } from './deals.ts';
import { deviceIdSchema, registrationSchema } from './devices.ts';

export const alertIdSchema = z.guid('Expected an alert id');

const alertSchema = z.object({
  id: alertIdSchema,
  deviceId: deviceIdSchema,
  complexId: complexIdSchema,
  dealId: dealIdSchema,
  kind: z.enum(['newDeal', 'record']),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
  read: z.boolean(),
  status: z.enum(['queued', 'sent', 'held', 'failed']),
  /** As it stands now: it may have been cancelled, or lost its record. */
  deal: dealSchema,
});
export type Alert = z.infer<typeof alertSchema>;

/** GET /devices/:id/alerts, newest first. */
export const alertQuerySchema = z.object({
  cursor: z.guid('Expected the nextCursor of a page').optional(),
});

export const alertPageSchema = z.object({
  alerts: z.array(alertSchema),
  nextCursor: cursorSchema.nullable(),
  unreadCount: countSchema,
});
export type AlertPage = z.infer<typeof alertPageSchema>;

export const pushDataSchema = z.object({
  kind: z.enum(['newDeal', 'record', 'summary', 'morning']),
  complexId: complexIdSchema.optional(),
  alertId: alertIdSchema.optional(),
  dealId: dealIdSchema.optional(),
  /** The morning push's report. */
  regionCode: regionCodeSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

const pushMessageSchema = z.object({
  /** Showing a message again under its id replaces the first. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  silent: z.boolean(),
  data: pushDataSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** Names one wording of a message: a summary keeps its id as it grows. */
const receiptSchema = z.string().regex(/^[!-~]{1,100}$/, 'Expected a receipt');

/** GET /devices/:id/pushes */
export const duePushesSchema = z.object({
  messages: z.array(pushMessageSchema.extend({ receipt: receiptSchema })),
});
export type DuePushes = z.infer<typeof duePushesSchema>;

/** POST /devices/:id/pushes/ack */
export const acknowledgementSchema = z.object({
  receipts: z.array(receiptSchema).max(100),
});

export const MAX_MESSAGES_PER_RELAY_CALL = 100;

const relayMessageSchema = pushMessageSchema.extend({
  token: z.string(),
  platform: registrationSchema.shape.platform,
});
export type RelayMessage = z.infer<typeof relayMessageSchema>;

/** What the server posts to `PUSH_RELAY_URL`. */
export const relayCallSchema = z.object({
  messages: z.array(relayMessageSchema).min(1).max(MAX_MESSAGES_PER_RELAY_CALL),
});

const relayStatusSchema = z.enum(['accepted', 'invalid', 'retry']);
export type RelayStatus = z.infer<typeof relayStatusSchema>;

export const relayReplySchema = z.object({
  results: z.array(
    z.object({ id: z.string(), status: relayStatusSchema.catch('retry') }),
  ),
});
