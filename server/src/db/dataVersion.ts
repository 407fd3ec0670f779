import { selectOne, type Queryable } from './sql.ts';

/** Half of the second within which a running API must show a finished load. */
export const VERSION_TRUSTED_MS = 500;

export async function raiseDataVersion(db: Queryable): Promise<void> {
  await db.query('update data_version set version = version + 1');
}

/** Reads the version, asking PostgreSQL at most twice a second. */
export function watchDataVersion(db: Queryable): () => Promise<number> {
  let latest: { askedAt: number; version: Promise<number> } | undefined;
  return () => {
    const now = performance.now();
    if (!latest || now - latest.askedAt > VERSION_TRUSTED_MS) {
      const version = selectOne<{ version: number }>(
        db,
        'select version from data_version',
      ).then(row => row.version);
      latest = { askedAt: now, version };
    }
    return latest.version;
  };
}
