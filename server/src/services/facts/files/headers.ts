import type { Cells, Layout } from '../layouts/layout.ts';
import { BadFile } from './BadFile.ts';

export interface Header {
  layout: Layout;
  width: number;
  /** The layout's cells of a row, under the layout's own column names. */
  pick(row: unknown[]): Cells;
}

const plain = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

function indexOf(column: string, layout: Layout, row: string[]): number {
  const names = [column, layout.otherNames?.[column] ?? column].map(plain);
  return row.findIndex(cell => names.includes(plain(cell)));
}

const missingColumns = (layout: Layout, row: string[]): string[] =>
  layout.requiredColumns.filter(column => indexOf(column, layout, row) < 0);

export function readHeader(
  row: string[],
  layouts: Layout[],
): Header | undefined {
  const layout = layouts.find(known => missingColumns(known, row).length === 0);
  if (!layout) return undefined;
  const indexes = layout.columns.map(
    column => [column, indexOf(column, layout, row)] as const,
  );
  return {
    layout,
    width: row.length,
    pick: cells =>
      Object.fromEntries(
        indexes.map(([column, index]) => [column, String(cells[index] ?? '')]),
      ),
  };
}

/** Says why none of `rows` is a header. */
export function unknownColumns(rows: string[][], layouts: Layout[]): BadFile {
  for (const layout of layouts) {
    for (const row of rows) {
      const missing = missingColumns(layout, row);
      if (missing.length < layout.requiredColumns.length / 2) {
        return new BadFile(
          `it looks like the ${layout.kind} file, but has no column ${missing.join(', ')}`,
        );
      }
    }
  }
  const kinds = layouts.map(({ kind }) => kind).join(', ');
  return new BadFile(`it starts with the columns of no known file (${kinds})`);
}
