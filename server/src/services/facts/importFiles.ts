import type pg from 'pg';
import type { Database } from '../../db/database.ts';
import { raiseDataVersion } from '../../db/dataVersion.ts';
import { inTransaction, selectOne } from '../../db/sql.ts';
import { messageOf } from '../../log.ts';
import { distinctFiles, readEntries } from './files/readEntries.ts';
import type { ReportProgress } from './files/tables.ts';
import type { Layout } from './layouts/layout.ts';
import { matchEveryComplex } from './linkNewComplexes.ts';
import { stageFile, type Tally } from './stageFile.ts';
import { lockFacts, syncRows } from './syncRows.ts';

interface StoredFile extends Tally {
  file: string;
  /** False if the database already held all that the file says. */
  changed: boolean;
  layout: Layout;
  staged: string;
}

interface ImportedFile extends Omit<StoredFile, 'layout' | 'staged'> {
  kind: string;
  /** Rows that belong to a traded complex, or lie near or around one. */
  matched: number;
  /** Rows that are unused because they fit a complex no better than another. */
  ambiguous: number;
}

interface ImportResult {
  imported: ImportedFile[];
  failed: { file: string; cause: string }[];
}

type WithProgress = <Result>(
  label: string,
  work: (report: ReportProgress) => Promise<Result>,
) => Promise<Result>;

async function storeFile(
  connection: pg.ClientBase,
  file: string,
  staged: string,
  report: ReportProgress,
): Promise<StoredFile> {
  const entries = readEntries(file, report);
  const { layout, tally } = await stageFile(connection, entries, staged);
  const { table, rows, replaces } = layout.storage;
  await lockFacts(connection);
  const changed = await syncRows(
    connection,
    table,
    rows(staged),
    replaces(staged),
  );
  if (changed && table === 'listings') await matchEveryComplex(connection);
  if (changed) await raiseDataVersion(connection);
  return { file, changed, ...tally, layout, staged };
}

/** Counted once every file is in, so that their order makes no difference. */
async function countMatches(
  connection: pg.ClientBase,
  files: StoredFile[],
): Promise<ImportedFile[]> {
  await connection.query(
    `create temp table homes as select location from complex_locations;
     create index on homes using gist (location);
     analyze homes`,
  );
  const imported: ImportedFile[] = [];
  for (const { layout, staged, file, ...tally } of files) {
    const { matched, ambiguous = 'false' } = layout.storage;
    const counts = await selectOne<{ matched: number; ambiguous: number }>(
      connection,
      `select (select count(*) from ${staged} s where ${matched}) as matched,
              (select count(*) from ${staged} s where ${ambiguous}) as ambiguous`,
    );
    imported.push({ file, kind: layout.kind, ...counts, ...tally });
  }
  return imported;
}

/** Each file is stored whole or not at all, whatever becomes of the others. */
export async function importFiles(
  db: Database,
  files: string[],
  withProgress: WithProgress,
): Promise<ImportResult> {
  const stored: StoredFile[] = [];
  const failed: ImportResult['failed'] = [];
  const connection = await db.pool.connect();
  try {
    for (const file of distinctFiles(files)) {
      const staged = `staged_${stored.length}`;
      await withProgress(file, report =>
        inTransaction(connection, () =>
          storeFile(connection, file, staged, report),
        ),
      ).then(
        result => stored.push(result),
        error => failed.push({ file, cause: messageOf(error) }),
      );
    }
    return { imported: await countMatches(connection, stored), failed };
  } finally {
    // Closing the connection drops its temporary tables.
    connection.release(true);
  }
}
