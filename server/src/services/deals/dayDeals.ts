export interface DayCounts {
  dealCount: number;
  recordCount: number;
}

/** A day's deals `d` as its report counts them; $1 is the `districtPrefix`. */
export const filedOn = (day: string): string =>
  `d.is_news and not d.cancelled and d.filed_on = ${day}
   and starts_with(d.region_code, $1)`;

export const DAY_COUNTS = `count(*) as "dealCount",
  count(*) filter (where d.is_record) as "recordCount"`;

export const sumCounts = (rows: DayCounts[]): DayCounts => ({
  dealCount: rows.reduce((sum, row) => sum + row.dealCount, 0),
  recordCount: rows.reduce((sum, row) => sum + row.recordCount, 0),
});
