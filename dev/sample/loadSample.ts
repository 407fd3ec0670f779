import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  addDays,
  addMonths,
  daysBetween,
  firstDayOf,
  kstDay,
  kstInstant,
  monthOf,
  type Day,
} from '@jipkkachi/core';
import { runImport } from '../../server/src/commands/import.ts';
import { withProgress } from '../../server/src/commands/progress.ts';
import type { Context } from '../../server/src/context.ts';
import { selectOne } from '../../server/src/db/sql.ts';
import type { Coverage } from '../../server/src/jobs/loadTick.ts';
import { createLogger } from '../../server/src/log.ts';
import {
  load,
  type LoadOptions,
} from '../../server/src/services/loads/load.ts';
import {
  FULL_LOAD_MONTHS,
  LOAD_KINDS,
} from '../../server/src/services/loads/loadKinds.ts';
import { SAMPLE_COMPLEXES } from './complexes.ts';
import { SAMPLE_DISTRICTS } from './districts.ts';
import { findExtraFilings } from './extraFilings.ts';
import { writeSampleFactFiles } from './facts.ts';
import type { SampleFeed } from './sampleFeed.ts';

/** Five weeks fill the temperature's four-week average. */
const MORNINGS = 35;
const HISTORY_MONTHS = 38;
/** Enough for charts and peaks, and quick to load. */
const HISTORY_VOLUME = 0.4;
const SHORT_WINDOW_MONTHS = LOAD_KINDS.recent.months;
const DISTRICTS = SAMPLE_DISTRICTS.map(({ code }) => code);

export async function loadSample(
  context: Context,
  options: LoadOptions = {},
): Promise<void> {
  const summary = await load(context, {
    districts: DISTRICTS,
    monthCount: SHORT_WINDOW_MONTHS,
    ...options,
  });
  if (summary.failed) throw new Error([...summary.causes].join('; '));
}

async function importSampleFacts(context: Context): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'jipkkachi-'));
  try {
    await runImport(
      context,
      await writeSampleFactFiles(folder, SAMPLE_COMPLEXES),
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The last one again, as it may have been cut short, then five weeks at most. */
function morningsToLoad(last: Day, today: Day): Day[] {
  const count = Math.min(MORNINGS, daysBetween(last, today));
  return [
    last,
    ...Array.from({ length: count }, (_, index) =>
      addDays(today, index + 1 - count),
    ),
  ];
}

/** Runs the mornings that the database lacks through the real loader. */
export async function catchUpSample(
  context: Context,
  feed: SampleFeed,
  signal?: AbortSignal,
): Promise<Coverage> {
  const today = kstDay(context.clock());
  const { first, last } = await selectOne<{ first: Day; last: Day }>(
    context.db.pool,
    `select coalesce(min(date), $1) as first, coalesce(max(date), $1) as last from loads`,
    [addDays(today, -MORNINGS)],
  );
  const historyFrom = addMonths(monthOf(first), 1 - HISTORY_MONTHS);
  const oldestRead =
    last === first ? historyFrom : addMonths(monthOf(last), -FULL_LOAD_MONTHS);
  feed.nextMorning = firstDayOf(oldestRead);
  feed.releaseThrough(first, HISTORY_VOLUME);
  feed.add(...(await findExtraFilings(context)));

  const quiet = { ...context, log: createLogger('warn') };
  const mornings = morningsToLoad(last, today);
  await withProgress('Sample mornings', async report => {
    for (const [index, day] of mornings.entries()) {
      report(index, mornings.length);
      feed.releaseThrough(day);
      const monthsAway = Math.floor(
        daysBetween(mornings[index - 1] ?? day, day) / 28,
      );
      const clock =
        day === today
          ? context.clock
          : (): Date => kstInstant(day, LOAD_KINDS.recent.at);
      await loadSample(
        { ...quiet, clock },
        {
          signal,
          monthCount:
            day === first ? HISTORY_MONTHS : SHORT_WINDOW_MONTHS + monthsAway,
        },
      );
      if (day === first) await importSampleFacts(quiet);
    }
  });
  return { districts: DISTRICTS, historyFrom };
}
