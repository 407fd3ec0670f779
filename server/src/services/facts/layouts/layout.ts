import { z } from 'zod';
import type { CopyValue } from '../../../db/copy.ts';
import type { Shape } from '../files/shapefiles.ts';

export type Cells = Record<string, unknown> & { shape?: Shape };

export type Reading =
  /** `warning` says what was left out of the values. */
  | { values: CopyValue[]; warning?: string }
  /** The row says nothing that we can use, as real files' rows sometimes do. */
  | { skipped: string }
  /** A cell does not hold what its column should. */
  | { unreadable: string };

/** How a file's rows, once in a staging table, become stored facts. */
export interface Storage {
  /** Column definitions for a Reading's values. */
  staging: string;
  table: string;
  /** A query for what the table's rows within `replaces` should be. */
  rows(staged: string): string;
  /** A condition on the stored rows that the file supersedes. */
  replaces(staged: string): string;
  /** Conditions on a staged row `s`, for the import's counts. */
  matched: string;
  ambiguous?: string;
}

/** One kind of government file. */
export interface Layout {
  kind: string;
  columns: string[];
  /** A file is known by these. */
  requiredColumns: string[];
  /** What a column is called in other editions. */
  otherNames?: Record<string, string>;
  read(cells: Cells): Reading;
  storage: Storage;
}

export function defineLayout<Columns extends z.ZodRawShape>({
  columns,
  optional = [],
  read,
  ...layout
}: Pick<Layout, 'kind' | 'otherNames' | 'storage'> & {
  columns: Columns;
  optional?: (keyof Columns)[];
  read(row: z.output<z.ZodObject<Columns>>, shape?: Shape): Reading;
}): Layout {
  const schema = z.object(columns);
  const names = Object.keys(columns);
  return {
    ...layout,
    columns: names,
    requiredColumns: names.filter(name => !optional.includes(name)),
    read(cells) {
      const { data, error } = schema.safeParse(cells);
      if (!error) return read(data, cells.shape);
      const problems = error.issues.map(({ path, message }) => {
        const column = String(path[0]);
        return `${column} "${String(cells[column]).slice(0, 40)}" ${message}`;
      });
      return { unreadable: problems.join(', ') };
    },
  };
}
