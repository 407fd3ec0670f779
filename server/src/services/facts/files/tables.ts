import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { getXlsxStream } from 'xlstream';
import { checkedZipMembers } from './archives.ts';

export type ReportProgress = (done: number, total: number) => void;

const ENCODING_SAMPLE_BYTES = 256 * 1024;
/** Not "|", which K-apt's cells are full of. */
const SEPARATORS = [',', '\t', ';'];

export async function* csvRows(
  file: string,
  report: ReportProgress,
): AsyncGenerator<string[]> {
  const { size } = await stat(file);
  const encoding = await chardet.detectFile(file, {
    sampleSize: ENCODING_SAMPLE_BYTES,
  });
  const bytes = createReadStream(file);
  const rows: AsyncIterable<string[]> = pipeline(
    bytes,
    iconv.decodeStream(String(encoding)),
    Papa.parse(Papa.NODE_STREAM_INPUT, { delimitersToGuess: SEPARATORS }),
    // A failure also ends the loop below.
    () => undefined,
  );
  for await (const row of rows) {
    report(bytes.bytesRead, size);
    yield row;
  }
}

interface SheetRow {
  raw: { arr: unknown[] };
  processedSheetSize: number;
  totalSheetSize: number;
}

/** The first sheet's rows. A date cell comes as Excel's count of days. */
export async function* workbookRows(
  file: string,
  report: ReportProgress,
): AsyncGenerator<string[]> {
  await checkedZipMembers(file);
  const rows: AsyncIterable<SheetRow> = await getXlsxStream({
    filePath: file,
    sheet: 0,
    encoding: 'utf8',
  });
  for await (const { raw, processedSheetSize, totalSheetSize } of rows) {
    report(processedSheetSize, totalSheetSize);
    yield Array.from(raw.arr, cell => String(cell ?? ''));
  }
}
