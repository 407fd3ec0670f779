import type { Context } from '../context.ts';
import { secondsSince } from '../log.ts';
import { importFiles } from '../services/facts/importFiles.ts';
import { withProgress } from './progress.ts';

export async function runImport(
  { db, log }: Context,
  files: string[],
): Promise<void> {
  const startedAt = performance.now();
  const { imported, failed } = await importFiles(db, files, withProgress);
  const seconds = secondsSince(startedAt);
  log[failed.length > 0 ? 'error' : 'info'](
    { imported, failed, seconds },
    'import finished',
  );
  if (failed.length > 0) {
    throw new Error(
      failed
        .map(({ file, cause }) => `${file} was not imported: ${cause}.`)
        .join('\n'),
    );
  }
}
