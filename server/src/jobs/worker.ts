import { Logger, run } from 'graphile-worker';
import type { Context } from '../context.ts';
import { startDelivery } from '../services/alerts/delivery.ts';
import { pruneAlerts } from '../services/alerts/pruneAlerts.ts';
import { serviceKeyOf } from '../services/feed/feedConnection.ts';
import { createDeadlineCheck, runLoadTick, type Coverage } from './loadTick.ts';

export interface RunningWorker {
  /** A load under way publishes what it has read; the next worker resumes it. */
  stop(): Promise<void>;
}

// In UTC, so pruning is at 03:00 in Korea. The next tick is a tick's retry.
const CRONTAB = `
* * * * * load ?max=1&jobKey=load
* * * * * deadline ?max=1&jobKey=deadline
0 18 * * * prune ?fill=1d&jobKey=prune`;

export async function startWorker(
  context: Context,
  coverage: Coverage = {},
): Promise<RunningWorker> {
  const { config, db, log } = context;
  // A missing key should show now, not at 05:00.
  serviceKeyOf(config);
  const stopping = new AbortController();

  const task = (job: string, work: () => Promise<unknown>) => async () => {
    await work().catch(err => {
      if (!stopping.signal.aborted) log.error({ err, job }, 'job failed');
    });
  };
  const runner = await run({
    pgPool: db.pool,
    concurrency: 3,
    noHandleSignals: true,
    crontab: CRONTAB,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.warn({ err: message }, 'scheduler fault');
    }),
    taskList: {
      load: task('load', () => runLoadTick(context, coverage, stopping.signal)),
      deadline: task('deadline', createDeadlineCheck(context, coverage)),
      prune: task('prune', () => pruneAlerts(context)),
    },
  });
  await runner.addJob('load', {}, { maxAttempts: 1, jobKey: 'load' });
  const delivery = startDelivery(context);

  return {
    async stop() {
      stopping.abort();
      await Promise.all([runner.stop(), delivery.stop()]);
    },
  };
}
