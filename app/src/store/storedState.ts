import {
  alertIdSchema,
  complexIdSchema,
  countSchema,
  deviceIdSchema,
  deviceSettingsSchema,
  favoriteSchema,
  instantSchema,
  NATIONWIDE,
  regionCodeSchema,
} from '@jipkkachi/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createDeviceId } from '../services/deviceId';
import { parseStoredJson } from '../services/storedJson';

/** Its deals are only a cache, so they may be lost without the favorite. */
const localFavoriteSchema = favoriteSchema.omit({ deviceId: true }).extend({
  lastDeal: favoriteSchema.shape.lastDeal.catch(null),
  todayDeals: favoriteSchema.shape.todayDeals.catch([]),
});
export type LocalFavorite = z.infer<typeof localFavoriteSchema>;

const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('put'), favorite: localFavoriteSchema }),
  z.object({ type: z.literal('remove'), complexId: complexIdSchema }),
  z.object({ type: z.literal('read'), alertId: alertIdSchema }),
]);
export type Change = z.infer<typeof changeSchema>;

const readableItems = <T>(schema: z.ZodType<T>) =>
  z
    .array(z.unknown())
    .catch([])
    .transform(items =>
      items.flatMap<T>(item => schema.safeParse(item).data ?? []),
    );

/** Each field has its own key and fallback, so damage to one spares the rest. */
const storedStateSchema = z.object({
  id: deviceIdSchema.catch(createDeviceId),
  /** Changes that the server has not confirmed, oldest first. */
  queue: readableItems(changeSchema),
  isRegistered: z.boolean().catch(false),
  isResetting: z.boolean().catch(false),
  /** Android reports "denied" before anyone was asked. */
  wasPermissionAsked: z.boolean().catch(false),
  /** As the server last confirmed them. */
  settings: deviceSettingsSchema.nullable().catch(null),
  favoritesMirror: readableItems(localFavoriteSchema),
  favoritesSavedAt: instantSchema.nullable().catch(null),
  /** Pushes that were shown, until the server has the acknowledgement. */
  shownReceipts: readableItems(z.string()),
  lastRegionCode: regionCodeSchema.catch(NATIONWIDE),
  openCount: countSchema.catch(0),
  ratingPromptedAt: instantSchema.nullable().catch(null),
});
export type StoredState = z.infer<typeof storedStateSchema>;

const FIELDS = storedStateSchema.keyof().options;

export interface StateStorage {
  restored: StoredState;
  /** Writes, in one transaction, the fields that differ from the last write. */
  save(state: StoredState): Promise<void>;
}

/** Rejects if storage cannot be read: starting afresh would overwrite the id. */
export async function openStateStorage(
  storage: AsyncStorage,
): Promise<StateStorage> {
  const texts = await storage.getMany(FIELDS);
  const restored = storedStateSchema.parse(
    Object.fromEntries(
      FIELDS.map(field => [field, parseStoredJson(texts[field])]),
    ),
  );
  // The id may have been made just now.
  let written: Partial<StoredState> = { ...restored, id: undefined };
  let lastWrite = Promise.resolve();

  async function write(state: StoredState): Promise<void> {
    const changed = FIELDS.filter(field => state[field] !== written[field]);
    if (changed.length === 0) return;
    await storage.setMany(
      Object.fromEntries(
        changed.map(field => [field, JSON.stringify(state[field])]),
      ),
    );
    written = state;
  }

  return {
    restored,
    save(state) {
      const next = () => write(state);
      lastWrite = lastWrite.then(next, next);
      return lastWrite;
    },
  };
}

export const freshState = (): StoredState => storedStateSchema.parse({});
