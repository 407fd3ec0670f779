import {
  kstDay,
  SIZE_BANDS,
  type Day,
  type Deal,
  type DealPage,
  type RegionDay,
  type RegionDayQuery,
  type RegionDealsQuery,
  type SizeBand,
} from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import { Refusal } from '../../refusal.ts';
import {
  DEAL_COLUMNS,
  DEAL_TABLES,
  districtPrefix,
} from '../deals/dealColumns.ts';
import { findDealPage } from '../deals/dealPage.ts';
import { loadStatus } from '../loads/loadStatus.ts';
import {
  DAY_COUNTS,
  filedOn,
  sumCounts,
  type DayCounts,
} from '../deals/dayDeals.ts';

const RANKING_SIZE = 10;

async function checkRegion(db: Database, code: string): Promise<void> {
  if (!(await db.models.Region.findByPk(code))) {
    throw new Refusal(404, 'No such region');
  }
}

const findBandPage = (
  db: Queryable,
  code: string,
  { date, band, cursor }: { date: Day; band: SizeBand; cursor?: string },
): Promise<DealPage> =>
  findDealPage(
    db,
    {
      where: `${filedOn('$2')} and d.size_band = $3`,
      values: [districtPrefix(code), date, band],
      order: ['price_manwon'],
    },
    cursor,
  );

async function rankByVolume(
  db: Queryable,
  code: string,
  date: Day,
): Promise<RegionDay['byVolume']> {
  const rows = await selectRows<Deal & { dealCount: number }>(
    db,
    `select ${DEAL_COLUMNS}, busiest.count as "dealCount"
     from ${DEAL_TABLES} join (
       select count(*),
         (array_agg(d.id order by d.price_manwon desc, d.id desc))[1] as id
       from deals d where ${filedOn('$2')} group by d.complex_id
       order by 1 desc, max(d.price_manwon) desc, 2 desc limit ${RANKING_SIZE}
     ) busiest on busiest.id = d.id
     order by busiest.count desc, d.price_manwon desc, d.id desc`,
    [districtPrefix(code), date],
  );
  return rows.map(({ dealCount, ...dearestDeal }) => ({
    dealCount,
    dearestDeal,
  }));
}

function findNeighboringDays(
  db: Queryable,
  code: string,
  date: Day,
): Promise<Pick<RegionDay, 'previousDate' | 'nextDate'>> {
  // A report outlives its deals if they are all cancelled.
  const daysWithDeals = `select r.date from reports r,
    lateral (select from deals d where ${filedOn('r.date')} limit 1) live
    where r.region_code = $3`;
  return selectOne(
    db,
    `select
       (${daysWithDeals} and r.date < $2 order by 1 desc limit 1) as "previousDate",
       (${daysWithDeals} and r.date > $2 order by 1 limit 1) as "nextDate"`,
    [districtPrefix(code), date, code],
  );
}

export async function findRegionDay(
  context: Context,
  code: string,
  { date = kstDay(context.clock()) }: RegionDayQuery,
): Promise<RegionDay> {
  const { pool } = context.db;
  await checkRegion(context.db, code);
  const [counts, pages, byVolume, neighbors, today] = await Promise.all([
    selectRows<DayCounts & { sizeBand: SizeBand }>(
      pool,
      `select d.size_band as "sizeBand", ${DAY_COUNTS} from deals d
       where ${filedOn('$2')} group by 1`,
      [districtPrefix(code), date],
    ),
    Promise.all(
      SIZE_BANDS.map(async band => ({
        sizeBand: band,
        ...(await findBandPage(pool, code, { date, band })),
      })),
    ),
    rankByVolume(pool, code, date),
    findNeighboringDays(pool, code, date),
    loadStatus(context, code),
  ]);
  return {
    regionCode: code,
    date,
    ...sumCounts(counts),
    ...neighbors,
    today,
    byVolume,
    // Each band's first page holds its ten dearest.
    byPrice: pages
      .flatMap(page => page.deals)
      .sort((a, b) => b.priceManwon - a.priceManwon)
      .slice(0, RANKING_SIZE),
    bands: pages.map(page => ({
      ...page,
      dealCount:
        counts.find(row => row.sizeBand === page.sizeBand)?.dealCount ?? 0,
    })),
  };
}

export async function findMoreRegionDeals(
  db: Database,
  code: string,
  query: RegionDealsQuery,
): Promise<DealPage> {
  await checkRegion(db, code);
  return findBandPage(db.pool, code, query);
}
