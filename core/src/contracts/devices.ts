import { z } from 'zod';
import { SIZE_BANDS } from '../areas.ts';
import {
  complexIdSchema,
  instantSchema,
  languageSchema,
  regionCodeSchema,
  sizeBandSchema,
  timeOfDaySchema,
} from './common.ts';
import { dealSchema } from './deals.ts';

export const DEVICE_ID_HEADER = 'X-Device-Id';
export const MAX_FAVORITES = 50;
export const FAVORITES_FULL_MESSAGE = `Favorites full (${MAX_FAVORITES})`;

export const deviceIdSchema = z.guid('Expected a UUID').toLowerCase();
const pushTokenSchema = z
  .string()
  .regex(/^[!-~]{1,1024}$/, 'Expected a push address');

/** POST /devices answers with the Device: 201 if it is new, else 200. */
export const registrationSchema = z.object({
  id: deviceIdSchema,
  platform: z.enum(['ios', 'android']),
  pushToken: pushTokenSchema.nullish(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const deviceSettingsSchema = z.object({
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  notifyNewDeal: z.boolean(),
  notifyRecord: z.boolean(),
  morningReport: z.boolean(),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const changeableSchema = deviceSettingsSchema.extend({
  pushToken: pushTokenSchema.nullable(),
  language: languageSchema,
  reportRegionCode: regionCodeSchema,
});

/** PATCH /devices/:id answers with the Device. */
export const deviceChangesSchema = changeableSchema.partial();
export type DeviceChanges = z.infer<typeof deviceChangesSchema>;

export const deviceSchema = registrationSchema.extend({
  ...changeableSchema.shape,
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

/** The `code` in the 404 for a device that the server does not know. */
export const UNKNOWN_DEVICE = 'unknownDevice';

const sizeBandsSchema = z.array(sizeBandSchema).min(1).max(SIZE_BANDS.length);

/** PUT /devices/:id/favorites/:complexId answers with the Favorite. */
export const favoriteOptionsSchema = z.object({
  alertsOn: z.boolean().default(true),
  sizeBands: sizeBandsSchema.default([...SIZE_BANDS]),
});
export type FavoriteOptions = z.infer<typeof favoriteOptionsSchema>;

export const favoriteSchema = z.object({
  deviceId: deviceIdSchema,
  complexId: complexIdSchema,
  alertsOn: z.boolean(),
  sizeBands: sizeBandsSchema,
  createdAt: instantSchema,
  complexName: z.string(),
  regionCode: regionCodeSchema,
  dongName: z.string(),
  /** The last filed live deal in `sizeBands`. */
  lastDeal: dealSchema.nullable(),
  /** Today's live news deals in `sizeBands`. */
  todayDeals: z.array(dealSchema),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** GET /devices/:id/favorites, newest first. */
export const favoriteListSchema = z.object({
  favorites: z.array(favoriteSchema),
});
