import type { Context } from '../../context.ts';
import { runningLoadStart } from '../loads/runningLoad.ts';

const LOAD_WAIT_MS = 15 * 60_000;

export interface Moment {
  now: Date;
  /** Pushes made after this are still waiting for a load. */
  madeBy: Date;
}

/**
 * Pushes wait for a running load, so that its records can go first. The wait
 * ends 15 minutes after the load began or the push was made: a string of
 * retried loads must not keep a push back for hours.
 */
export async function readMoment({ db, clock }: Context): Promise<Moment> {
  const now = clock();
  const loadStart = await runningLoadStart(db.pool);
  const waitedOut = new Date(now.getTime() - LOAD_WAIT_MS);
  return { now, madeBy: loadStart && loadStart > waitedOut ? waitedOut : now };
}
