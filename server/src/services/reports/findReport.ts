import {
  isDistrictCode,
  isProvisional,
  type Day,
  type Report,
} from '@jipkkachi/core';
import type { Database } from '../../db/database.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { sumCounts } from '../deals/dayDeals.ts';
import { findLoads } from '../loads/loadLedger.ts';
import { isPartial } from '../loads/loadStatus.ts';
import {
  findCorrections,
  findDistrictTable,
  findDongTable,
  findShallowestHistory,
  findTopRecords,
} from './reportSections.ts';

type Published = Pick<
  Report,
  | 'date'
  | 'regionCode'
  | 'temperature'
  | 'temperatureInputs'
  | 'previousDate'
  | 'nextDate'
>;

const findPublished = (
  db: Queryable,
  regionCode: string,
  onOrBefore: Day,
): Promise<Published[]> =>
  selectRows(
    db,
    `select date, region_code as "regionCode", temperature,
       temperature_inputs as "temperatureInputs",
       (select max(date) from reports
        where region_code = $1 and date < r.date) as "previousDate",
       (select min(date) from reports
        where region_code = $1 and date > r.date) as "nextDate"
     from reports r where region_code = $1 and date <= $2
     order by date desc limit 1`,
    [regionCode, onOrBefore],
  );

/** The region's latest report on or before a day. */
export const findReport = (
  database: Database,
  regionCode: string,
  onOrBefore: Day,
): Promise<Omit<Report, 'today'> | undefined> =>
  database.transaction(async db => {
    // One snapshot, so that the sections agree while a load is publishing.
    await db.query('set transaction isolation level repeatable read');
    const [published] = await findPublished(db, regionCode, onOrBefore);
    if (!published) return undefined;

    const bySigungu = await findDistrictTable(db, published);
    return {
      ...published,
      ...sumCounts(bySigungu),
      provisional: isProvisional(published.temperatureInputs),
      partial: isPartial(await findLoads(db, published.date), regionCode),
      topRecords: await findTopRecords(db, published),
      bySigungu,
      byDong: isDistrictCode(regionCode)
        ? await findDongTable(db, published)
        : [],
      ...(await findCorrections(db, published)),
      ...(await findShallowestHistory(
        db,
        bySigungu.map(row => row.regionCode),
      )),
    };
  });
