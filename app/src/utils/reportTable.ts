import {
  FIRM_MEDIAN_DEALS,
  isDistrictCode,
  provinceCodeOf,
  type RegionNames,
  type Report,
} from '@jipkkachi/core';

export interface TableRow {
  name: string;
  /** A district's; a 동 has none. */
  regionCode?: string;
  dealCount: number;
  medianManwonPerM2: number;
  recordCount: number;
}

export type TableColumn = Exclude<keyof TableRow, 'regionCode'>;

export interface TableSort {
  column: TableColumn;
  descending: boolean;
}

export interface ProvinceGroup {
  code: string;
  name: string;
  dealCount: number;
  recordCount: number;
  rows: [TableRow, ...TableRow[]];
}

export const isThin = (row: TableRow): boolean =>
  row.dealCount < FIRM_MEDIAN_DEALS;

export const tableRows = (report: Report, names: RegionNames): TableRow[] =>
  isDistrictCode(report.regionCode)
    ? report.byDong.map(({ dongName, ...row }) => ({ ...row, name: dongName }))
    : report.bySigungu.map(row => ({
        ...row,
        name: names.name(row.regionCode),
      }));

/** Figures start from the largest, names from ㄱ; a second tap reverses. */
export const nextSort = (sort: TableSort, column: TableColumn): TableSort => ({
  column,
  descending: sort.column === column ? !sort.descending : column !== 'name',
});

// Hangul syllables are in dictionary order by code point.
const ascending = (a: string | number, b: string | number) =>
  Number(a > b) - Number(a < b);

function sorted<Item extends { name: string }>(
  items: Item[],
  { descending }: TableSort,
  valueOf: (item: Item) => string | number,
): Item[] {
  return [...items].sort(
    (a, b) =>
      ascending(valueOf(a), valueOf(b)) * (descending ? -1 : 1) ||
      ascending(a.name, b.name),
  );
}

export const sortRows = (rows: TableRow[], sort: TableSort): TableRow[] =>
  sorted(rows, sort, row => row[sort.column]);

export function groupByProvince(
  rows: TableRow[],
  sort: TableSort,
  names: RegionNames,
): ProvinceGroup[] {
  const groups = new Map<string, ProvinceGroup>();
  for (const row of sortRows(rows, sort)) {
    const { regionCode = '', dealCount, recordCount } = row;
    const code = provinceCodeOf(regionCode);
    const group = groups.get(code);
    if (group) {
      group.dealCount += dealCount;
      group.recordCount += recordCount;
      group.rows.push(row);
    } else {
      const name = names.name(code);
      groups.set(code, { code, name, dealCount, recordCount, rows: [row] });
    }
  }
  // Medians don't add up, so there a province goes by its leading district.
  const { column } = sort;
  return sorted([...groups.values()], sort, group =>
    column === 'medianManwonPerM2' ? group.rows[0][column] : group[column],
  );
}
