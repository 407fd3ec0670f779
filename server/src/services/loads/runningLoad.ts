import { LOCKS } from '../../db/locks.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';

/** For a row of `loads`. A killed load never finishes, but loses its lock. */
export const IS_RUNNING = `case when finished_at is null then exists (
  select from pg_locks where locktype = 'advisory' and granted
    and objid = ${LOCKS.load} and pid = backend_pid) else false end`;

/** When the running load began, if there is one. Backfills do not count. */
export async function runningLoadStart(db: Queryable): Promise<Date | null> {
  const [running] = await selectRows<{ startedAt: Date }>(
    db,
    `select started_at as "startedAt"
     from (select * from loads order by id desc limit 1) latest
     where kind <> 'backfill' and ${IS_RUNNING}`,
  );
  return running?.startedAt ?? null;
}
