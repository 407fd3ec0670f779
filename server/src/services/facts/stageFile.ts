import type pg from 'pg';
import { copyRows, type CopyValue } from '../../db/copy.ts';
import { BadFile } from './files/BadFile.ts';
import type { Entry } from './files/readEntries.ts';
import type { Layout } from './layouts/layout.ts';

/** Any real file has a few mistyped cells; more than this is a spoiled column. */
const MAX_UNREADABLE_SHARE = 0.01;

export interface Tally {
  read: number;
  skipped: number;
  /** How many rows were skipped, or lost their point, for each reason. */
  notes: Record<string, number>;
  firstUnreadable?: string;
}

/** Streams a file's usable rows into a new temporary table. */
export async function stageFile(
  connection: pg.ClientBase,
  entries: AsyncGenerator<Entry, void>,
  table: string,
): Promise<{ layout: Layout; tally: Tally }> {
  const tally: Tally = { read: 0, skipped: 0, notes: {} };

  function valuesOf({ layout, cells, rowNumber }: Entry): CopyValue[][] {
    const reading = layout.read(cells);
    const note = (reason?: string): void => {
      if (reason) tally.notes[reason] = (tally.notes[reason] ?? 0) + 1;
    };
    tally.read += 1;
    if ('values' in reading) {
      note(reading.warning);
      return [reading.values];
    }
    tally.skipped += 1;
    if ('skipped' in reading) {
      note(reading.skipped);
    } else {
      note('unreadable');
      tally.firstUnreadable ??= `row ${rowNumber}: ${reading.unreadable}`;
    }
    return [];
  }

  async function* usableRows(first: Entry): AsyncGenerator<CopyValue[]> {
    yield* valuesOf(first);
    for await (const entry of entries) yield* valuesOf(entry);
  }

  const { value: first } = await entries.next();
  if (!first) throw new BadFile('it has no rows');
  const { layout } = first;
  await connection.query(
    `create temp table ${table} (${layout.storage.staging})`,
  );
  await copyRows(connection, table, usableRows(first));

  const { unreadable = 0 } = tally.notes;
  if (unreadable > tally.read * MAX_UNREADABLE_SHARE) {
    throw new BadFile(
      `${unreadable} of its ${tally.read} rows cannot be read, such as ${tally.firstUnreadable}`,
    );
  }
  if (tally.skipped === tally.read) {
    const reasons = Object.keys(tally.notes).join('; ');
    throw new BadFile(`none of its rows can be used (${reasons})`);
  }
  await connection.query(`analyze ${table}`);
  return { layout, tally };
}
