import { kstDay, NATIONWIDE, type Day, type RegionList } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { selectOne, selectRows } from '../../db/sql.ts';
import { districtPrefix } from '../deals/dealColumns.ts';
import { loadStatus } from '../loads/loadStatus.ts';
import {
  DAY_COUNTS,
  filedOn,
  sumCounts,
  type DayCounts,
} from '../deals/dayDeals.ts';

export async function findRegionList(context: Context): Promise<RegionList> {
  const { db, clock } = context;
  const { date } = await selectOne<{ date: Day | null }>(
    db.pool,
    'select max(date) as date from reports where region_code = $1 and date <= $2',
    [NATIONWIDE, kstDay(clock())],
  );
  const [regions, districts, today] = await Promise.all([
    db.models.Region.findAll({ order: ['code'], raw: true }),
    selectRows<DayCounts & { code: string }>(
      db.pool,
      `select d.region_code as code, ${DAY_COUNTS} from deals d
       where ${filedOn('$2')} group by 1`,
      [districtPrefix(NATIONWIDE), date],
    ),
    loadStatus(context, NATIONWIDE),
  ]);
  return {
    date,
    today,
    regions: regions.map(region => {
      const prefix = districtPrefix(region.code);
      const own = districts.filter(({ code }) => code.startsWith(prefix));
      return { ...region, ...sumCounts(own) };
    }),
  };
}
