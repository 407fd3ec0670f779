import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type CopyValue = string | number | boolean | null;

const CHUNK_LENGTH = 64 * 1024;

const csvField = (value: CopyValue): string =>
  typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? '');

async function* csvChunks(
  rows: Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>,
): AsyncGenerator<string> {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${row.map(csvField).join(',')}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

/** `target` is a table, optionally with its column list. */
export async function copyRows(
  connection: pg.ClientBase,
  target: string,
  rows: Iterable<CopyValue[]> | AsyncIterable<CopyValue[]>,
): Promise<void> {
  await pipeline(
    Readable.from(csvChunks(rows)),
    connection.query(copyFrom(`copy ${target} from stdin (format csv)`)),
  );
}
