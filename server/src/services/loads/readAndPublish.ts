import type { Day, Month } from '@jipkkachi/core';
import PQueue from 'p-queue';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { raiseDataVersion } from '../../db/dataVersion.ts';
import { inTransaction } from '../../db/sql.ts';
import { messageOf } from '../../log.ts';
import { createStaging } from '../deals/staging.ts';
import {
  FeedConnection,
  MAX_OPEN_REQUESTS,
  type FeedLimits,
} from '../feed/feedConnection.ts';
import { FeedError } from '../feed/feedError.ts';
import { createMonthReader, type MonthRead } from '../feed/readMonth.ts';
import { publishReports } from '../reports/publishReports.ts';
import { openEntry, updateEntry, type LoadEntry } from './loadLedger.ts';
import { publishDistrict } from './publishDistrict.ts';
import type { RunSummary } from './runSummary.ts';

export interface Plan extends FeedLimits {
  kind: LoadEntry['kind'];
  date: Day;
  /** The months to read, newest first, by district. */
  months: Map<string, Month[]>;
  onMonthTried(): void;
}

// Provinces take turns, so that one that is down does not look like an outage.
const inReadingOrder = (districts: string[]): string[] =>
  districts.toSorted((a, b) => Number(a.slice(2)) - Number(b.slice(2)));

/** Enough districts at once to keep the feed busy, and no more in memory. */
function districtsAtOnce({ months }: Plan): number {
  const perDistrict = [...months.values()].flat().length / months.size;
  return Math.ceil((1.5 * MAX_OPEN_REQUESTS) / (perDistrict || 1));
}

/** Carries out a plan on the connection that holds the load lock. */
export async function readAndPublish(
  context: Context,
  connection: pg.ClientBase,
  plan: Plan,
  summary: RunSummary,
): Promise<void> {
  const { config, clock, log } = context;
  const { kind, date } = plan;
  const feed = new FeedConnection(config, plan);
  const readMonth = createMonthReader(context, feed);
  const districts = inReadingOrder([...plan.months.keys()]);
  const reading = new PQueue({ concurrency: districtsAtOnce(plan) });
  const publishing = new PQueue({ concurrency: 1 });

  // What a killed load left, before today's changes can alter its figures.
  await inTransaction(connection, () => publishReports(connection, date));
  await createStaging(connection);
  const entry = await openEntry(connection, config.FEED_NAME, {
    kind,
    date,
    startedAt: clock(),
    districts,
  });

  function fail(district: string, error: unknown): void {
    if (error instanceof FeedError && error.fault === 'budget') return;
    summary.failedDistricts.add(district);
    summary.causes.add(messageOf(error));
  }

  async function tryMonth(
    district: string,
    month: Month,
  ): Promise<MonthRead[]> {
    try {
      return [await readMonth(district, month)];
    } catch (error) {
      if (error !== feed.stoppedBy) {
        log.warn(
          { district, month, cause: messageOf(error) },
          'month not read',
        );
      }
      fail(district, error);
      return [];
    } finally {
      plan.onMonthTried();
    }
  }

  async function publish(
    district: string,
    reads: MonthRead[],
    isWhole: boolean,
  ): Promise<void> {
    try {
      const published = await inTransaction(connection, async () => {
        await updateEntry(
          connection,
          entry,
          feed,
          isWhole
            ? { doneDistricts: [district] }
            : { partReads: { [district]: reads.map(({ month }) => month) } },
        );
        return publishDistrict(context, connection, {
          district,
          day: date,
          isBackfill: kind === 'backfill',
          reads,
        });
      });
      summary.add(reads, published);
    } catch (err) {
      log.error({ err, district }, 'district not published');
      fail(district, err);
      await connection.query('select').catch(() => {
        feed.stop(
          new FeedError('shutdown', 'The database connection was lost'),
        );
      });
    }
  }

  await reading.addAll(
    districts.map(district => async () => {
      const months = plan.months.get(district) ?? [];
      const tries = months.map(month => tryMonth(district, month));
      const reads = (await Promise.all(tries)).flat();
      if (reads.length === 0) return;
      await publishing.add(() =>
        publish(district, reads, reads.length === months.length),
      );
    }),
  );
  summary.requests += feed.requests;
  summary.stoppedBy = feed.stoppedBy;

  await inTransaction(connection, async () => {
    await publishReports(connection);
    await updateEntry(connection, entry, feed, { finishedAt: clock() });
    await raiseDataVersion(connection);
  });
}
