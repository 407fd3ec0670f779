import { stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { messageOf } from '../../../log.ts';
import { SHAPE_LAYOUTS, TABLE_LAYOUTS } from '../layouts/index.ts';
import type { Cells, Layout } from '../layouts/layout.ts';
import { checkedZipMembers, siblingMembers } from './archives.ts';
import { BadFile } from './BadFile.ts';
import { readHeader, unknownColumns, type Header } from './headers.ts';
import { readFeatures, type Feature } from './shapefiles.ts';
import { csvRows, workbookRows, type ReportProgress } from './tables.ts';

/** A row of a table, or a record of a shapefile. */
export interface Entry {
  layout: Layout;
  /** From 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cells;
}

const SHAPEFILE_PART = /\.(shp|dbf|shx|sbn|sbx|prj|cpg)$/i;
const MAX_HEADER_ROW = 30;

/** An unzipped shapefile is read once, however many of its parts are named. */
export function distinctFiles(files: string[]): string[] {
  const distinct = new Map<string, string>();
  for (const file of files) {
    const key = file.replace(SHAPEFILE_PART, '.dbf');
    if (file === key || !distinct.has(key)) distinct.set(key, file);
  }
  return [...distinct.values()];
}

const filledCount = (row: string[]): number =>
  row.filter(cell => cell.trim()).length;

/** In text, a row of another width than the header's has slipped or been cut. */
async function* tableEntries(
  rows: AsyncIterable<string[]>,
  { evenRows }: { evenRows: boolean },
): AsyncGenerator<Entry> {
  const topRows: string[][] = [];
  let header: Header | undefined;
  let rowNumber = 0;
  for await (const row of rows) {
    rowNumber += 1;
    if (filledCount(row) === 0) continue;
    if (!header) {
      if (topRows.push(row) > MAX_HEADER_ROW) break;
      header = readHeader(row, TABLE_LAYOUTS);
      continue;
    }
    const { layout, width, pick } = header;
    if (evenRows && (row.length < width || filledCount(row.slice(width)))) {
      throw new BadFile(
        `row ${rowNumber} has ${row.length} cells and the header has ${width}: the file is cut short, or mixes separators or line endings`,
      );
    }
    yield { layout, rowNumber, cells: pick(row) };
  }
  if (!header) throw unknownColumns(topRows, TABLE_LAYOUTS);
}

async function* shapeEntries(
  features: AsyncIterable<Feature>,
): AsyncGenerator<Entry> {
  let header: Header | undefined;
  let names: string[] | undefined;
  let rowNumber = 0;
  for await (const { attributes, shape } of features) {
    rowNumber += 1;
    names ??= Object.keys(attributes);
    header ??= readHeader(names, SHAPE_LAYOUTS);
    if (!header) throw unknownColumns([names], SHAPE_LAYOUTS);
    const cells = header.pick(names.map(name => attributes[name]));
    yield { layout: header.layout, rowNumber, cells: { ...cells, shape } };
  }
}

async function open(
  file: string,
  report: ReportProgress,
): Promise<AsyncIterable<Entry>> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new BadFile('there is no such file');
  if (SHAPEFILE_PART.test(file)) {
    return shapeEntries(readFeatures(await siblingMembers(file), report));
  }
  if (stats.size === 0) throw new BadFile('it is empty');

  switch ((await fileTypeFromFile(file))?.ext) {
    case 'zip':
      return shapeEntries(readFeatures(await checkedZipMembers(file), report));
    case 'xlsx':
      return tableEntries(workbookRows(file, report), { evenRows: false });
    case 'cfb':
    case 'ods':
      throw new BadFile('save this workbook as .xlsx or CSV, with no password');
    default:
      return tableEntries(csvRows(file, report), { evenRows: true });
  }
}

/** Streams a file of any known layout, or fails with a BadFile. */
export async function* readEntries(
  file: string,
  report: ReportProgress,
): AsyncGenerator<Entry, void> {
  try {
    yield* await open(file, report);
  } catch (error) {
    if (error instanceof BadFile) throw error;
    throw new BadFile(`it is damaged or unreadable (${messageOf(error)})`, {
      cause: error,
    });
  }
}
