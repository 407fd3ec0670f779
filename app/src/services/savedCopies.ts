import { instantSchema } from '@jipkkachi/core';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseStoredJson } from './storedJson';

/** Raise it when saved replies change meaning: they are then dropped. */
const FORMAT_VERSION = 1;
const INDEX_KEY = 'index';

const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Newest first. */
  entries: z.array(z.object({ key: z.string(), savedAt: instantSchema })),
});
type Entry = z.infer<typeof indexSchema>['entries'][number];

export interface Copy<T> extends Entry {
  data: T;
}

/** Server replies kept for offline use. Failing storage is only a miss. */
export interface SavedCopies {
  /** Newest first. */
  list(keyPrefix: string): Entry[];
  read<T>(key: string, schema: z.ZodType<T>): Promise<Copy<T> | null>;
  write(copy: Copy<unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

const miss = (): null => null;

/** Reads only the index; a copy is parsed when a screen asks for it. */
export async function openSavedCopies(
  storage: AsyncStorage,
): Promise<SavedCopies> {
  const readJson = async (key: string) =>
    parseStoredJson(await storage.getItem(key).catch(miss));

  const index = indexSchema.safeParse(await readJson(INDEX_KEY));
  if (!index.success) await storage.clear().catch(miss);
  let entries = index.data?.entries ?? [];

  const writeWithIndex = (values: Record<string, string>) =>
    storage
      .setMany({
        ...values,
        [INDEX_KEY]: JSON.stringify({ version: FORMAT_VERSION, entries }),
      })
      .catch(miss);

  return {
    list: keyPrefix => entries.filter(({ key }) => key.startsWith(keyPrefix)),

    async read(key, schema) {
      const entry = entries.find(candidate => candidate.key === key);
      if (!entry) return null;
      const copy = schema.safeParse(await readJson(key));
      if (copy.success) return { ...entry, data: copy.data };
      entries = entries.filter(other => other !== entry);
      return null;
    },

    async write({ data, ...entry }) {
      entries = [entry, ...entries.filter(({ key }) => key !== entry.key)];
      await writeWithIndex({ [entry.key]: JSON.stringify(data) });
    },

    async remove(keys) {
      if (keys.length === 0) return;
      entries = entries.filter(({ key }) => !keys.includes(key));
      await storage.removeMany(keys).catch(miss);
      await writeWithIndex({});
    },
  };
}
