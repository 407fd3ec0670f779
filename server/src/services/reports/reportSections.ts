import type { Day, HistoryDepth, Report } from '@jipkkachi/core';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import {
  DEAL_COLUMNS,
  DEAL_TABLES,
  districtPrefix,
  EVIDENCED_DEAL_COLUMNS,
  EVIDENCED_DEAL_TABLES,
} from '../deals/dealColumns.ts';
import { filedOn } from '../deals/dayDeals.ts';

type ReportKey = Pick<Report, 'date' | 'regionCode'>;

const MAX_TOP_RECORDS = 10;
const MAX_CORRECTIONS = 10;

const OF_THE_DAY = filedOn('$2');
const valuesOf = ({ date, regionCode }: ReportKey): [string, Day] => [
  districtPrefix(regionCode),
  date,
];

// Ends in the deal's key, not its id, which depends on the order of loading.
const DEAREST_FIRST = `d.price_manwon desc, d.prev_peak_manwon,
  d.complex_id, d.deal_date, d.area_m2, d.floor`;

export const findTopRecords = (
  db: Queryable,
  key: ReportKey,
): Promise<Report['topRecords']> =>
  selectRows(
    db,
    `select ${EVIDENCED_DEAL_COLUMNS} from ${EVIDENCED_DEAL_TABLES}
     where d.id = any(array(
       select d.id from (
         select distinct on (d.complex_id, d.size_band) d.* from deals d
         where ${OF_THE_DAY} and d.is_record
         order by d.complex_id, d.size_band, ${DEAREST_FIRST}) d
       order by ${DEAREST_FIRST} limit ${MAX_TOP_RECORDS}))
     order by ${DEAREST_FIRST}`,
    valuesOf(key),
  );

// In decimals, since percentile_cont's floats can put an exact half just below
// it. The inner rounding does the same for two recurring quotients.
const tableBy = (column: string, name: string): string => `
  select label as "${name}", n as "dealCount", records as "recordCount",
    round(round((per_m2[(n + 1) / 2] + per_m2[n / 2 + 1]) / 2, 11))
      as "medianManwonPerM2"
  from (
    select ${column} as label, count(*)::int as n,
      count(*) filter (where d.is_record) as records,
      array_agg(d.price_manwon / d.area_m2
                order by d.price_manwon / d.area_m2) as per_m2
    from deals d left join complexes c on c.id = d.complex_id
    where ${OF_THE_DAY} group by 1) grouped
  order by n desc, label`;

export const findDistrictTable = (
  db: Queryable,
  key: ReportKey,
): Promise<Report['bySigungu']> =>
  selectRows(db, tableBy('d.region_code', 'regionCode'), valuesOf(key));

export const findDongTable = (
  db: Queryable,
  key: ReportKey,
): Promise<Report['byDong']> =>
  selectRows(db, tableBy('c.dong_name', 'dongName'), valuesOf(key));

/** The latest report also carries those since, as no newer one can. */
export async function findCorrections(
  db: Queryable,
  report: ReportKey & Pick<Report, 'previousDate' | 'nextDate'>,
): Promise<Pick<Report, 'corrections' | 'correctionCount'>> {
  const corrections = await selectRows<Report['corrections'][number]>(
    db,
    `select ${DEAL_COLUMNS}, d.record_withdrawn_on as "withdrawnOn"
     from ${DEAL_TABLES}
     where d.record_withdrawn_on > $1 and d.record_withdrawn_on <= $2
       and starts_with(d.region_code, $3)
     order by ${DEAREST_FIRST}`,
    [
      report.previousDate ?? '-infinity',
      report.nextDate ? report.date : 'infinity',
      districtPrefix(report.regionCode),
    ],
  );
  return {
    corrections: corrections.slice(0, MAX_CORRECTIONS),
    correctionCount: corrections.length,
  };
}

export const findShallowestHistory = (
  db: Queryable,
  districts: string[],
): Promise<HistoryDepth> =>
  selectOne(
    db,
    `select max(history_since) as "historySince",
            coalesce(bool_and(history_complete), false) as "historyComplete"
     from district_histories where region_code = any($1)`,
    [districts],
  );
