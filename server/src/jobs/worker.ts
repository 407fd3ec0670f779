import { Logger, run } from 'graphile-worker';
import type { Context } from '../context.ts';
import { startDelivery } from '../services/alerts/delivery.ts';
import { pruneAlerts } from '../services/alerts/pruneAlerts.ts';
import { serviceKeyOf } from '../services/feed/feedConnection.ts';
import { createDeadlineCheck, runLoadTick, type Coverage } from './loadTick.ts';

export interface RunningWorker {
  /** Resolves if the scheduler gives up by itself, too. */
  ended: Promise<void>;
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
  const noteFault = (err: unknown): void =>
    log.warn({ err }, 'scheduler fault');
  // graphile-worker does not await its own write at a job's end, so a database
  // restart at that moment would end the process.
  process.on('unhandledRejection', noteFault);

  const runner = await run({
    pgPool: db.pool,
    concurrency: 3,
    noHandleSignals: true,
    crontab: CRONTAB,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') noteFault(message);
    }),
    taskList: {
      load: task('load', () => runLoadTick(context, coverage, stopping.signal)),
      deadline: task('deadline', createDeadlineCheck(context, coverage)),
      prune: task('prune', () => pruneAlerts(context)),
    },
  });
  await runner.addJob('load', {}, { maxAttempts: 1, jobKey: 'load' });
  const delivery = startDelivery(context);
  const ended = runner.promise.catch(noteFault);

  return {
    ended,
    async stop() {
      stopping.abort();
      await Promise.all([runner.stop().catch(noteFault), delivery.stop()]);
      process.off('unhandledRejection', noteFault);
    },
  };
}
