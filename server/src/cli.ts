import { daySchema, monthSchema, type Day, type Month } from '@jipkkachi/core';
import { InvalidArgumentError, program } from 'commander';
import { withProgress } from './commands/progress.ts';
import {
  runCommand,
  shutdownSignal,
  untilAborted,
} from './commands/runCommand.ts';
import { migrate } from './db/migrate.ts';
import { secondsSince } from './log.ts';
import { FIRST_FEED_MONTH } from './services/deals/monthReads.ts';

function parseDay(text: string): Day {
  if (daySchema.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}

function parseMonth(text: string): Month {
  const month = text.replace(/^(\d{4})-?/, '$1-');
  if (!monthSchema.safeParse(month).success) {
    throw new InvalidArgumentError('Expected a month as YYYYMM.');
  }
  if (month < FIRST_FEED_MONTH) {
    throw new InvalidArgumentError(`The feed begins in ${FIRST_FEED_MONTH}.`);
  }
  return month;
}

// Each command imports its own code, so that none waits for another's libraries.
program
  .name('npm run -s cli --')
  .description('Runs the Jipkkachi server. Settings: docs/operations.md');

program
  .command('migrate')
  .description('bring an empty or older database up to date, regions included')
  .action(() =>
    runCommand('migrate', async ({ db, log }) => {
      const applied = await migrate(db);
      log.info({ applied, seconds: secondsSince(0) }, 'migrate finished');
    }),
  );

program
  .command('load')
  .description('read twelve months: deals, records, reports and alerts')
  .option('--date <YYYY-MM-DD>', 'the day to file under, for replays', parseDay)
  .action(({ date }: { date?: Day }) =>
    runCommand('load', async context => {
      const { load } = await import('./services/loads/load.ts');
      return withProgress('Loading', onProgress =>
        load(context, { date, onProgress, signal: shutdownSignal() }),
      );
    }),
  );

program
  .command('backfill')
  .description('read the older months that were never read, newest first')
  .requiredOption('--from <YYYYMM>', 'the oldest month to read', parseMonth)
  .action(({ from }: { from: Month }) =>
    runCommand('backfill', async context => {
      const { backfill } = await import('./services/loads/backfill.ts');
      return withProgress('Backfilling', onProgress =>
        backfill(context, { from, onProgress, signal: shutdownSignal() }),
      );
    }),
  );

program
  .command('import')
  .description('read complex facts, locations, stations, schools and zones')
  .argument('<file...>', 'government files, in any order: docs/data-sources.md')
  .action((files: string[]) =>
    runCommand('import', async context => {
      const { runImport } = await import('./commands/import.ts');
      return runImport(context, files);
    }),
  );

program
  .command('serve')
  .description('answer the HTTP API')
  .action(() =>
    runCommand('serve', async context => {
      const shutdown = shutdownSignal();
      const { startApi } = await import('./api.ts');
      const api = await startApi(context);
      context.log.info({ port: api.port }, 'serve started');
      await untilAborted(shutdown);
      await api.stop();
      context.log.info('serve stopped');
    }),
  );

program
  .command('work')
  .description('run the daily schedule and deliver pushes')
  .action(() =>
    runCommand('work', async context => {
      const shutdown = shutdownSignal();
      const { startWorker } = await import('./jobs/worker.ts');
      const worker = await startWorker(context);
      context.log.info('work started');
      await Promise.race([untilAborted(shutdown), worker.ended]);
      await worker.stop();
      if (!shutdown.aborted) throw new Error('The scheduler gave up');
      context.log.info('work stopped');
    }),
  );

await program.parseAsync();
