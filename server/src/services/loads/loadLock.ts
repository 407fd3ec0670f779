import type pg from 'pg';
import type { Database } from '../../db/database.ts';
import { LOCKS } from '../../db/locks.ts';

/**
 * Waits for its turn, then hands over the connection that holds the lock. All
 * writing goes through that one, so a load that loses the lock cannot write.
 */
export async function withLoadLock<Result>(
  db: Database,
  signal: AbortSignal | undefined,
  work: (connection: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await db.pool.connect();
  const giveUp = (): void => void connection.end();
  try {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', giveUp);
    // The keepalives free the lock of a machine that died without a word.
    await connection
      .query(
        `set tcp_keepalives_idle = 60; set tcp_keepalives_interval = 10;
         set random_page_cost = 1.1;
         select pg_advisory_lock(${LOCKS.load})`,
      )
      .finally(() => signal?.removeEventListener('abort', giveUp));
    return await work(connection);
  } finally {
    // Closing it frees the lock and drops the staging tables.
    connection.release(true);
  }
}
