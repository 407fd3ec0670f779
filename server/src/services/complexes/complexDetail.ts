import {
  kstDay,
  SIZE_BANDS,
  sizeBandOf,
  sizeOf,
  type Complex,
  type ComplexDealsQuery,
  type ComplexDetail,
  type ComplexQuery,
  type DealFilter,
  type DealPage,
  type HistoryDepth,
} from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { Refusal } from '../../refusal.ts';
import { findDealPage } from '../deals/dealPage.ts';
import { findFacts } from '../facts/findFacts.ts';
import { filterValues, IN_FILTER } from './dealFilter.ts';
import { findFocus, findOpeningBand } from './focusDeal.ts';
import { drawCharts, findSales } from './priceCharts.ts';

async function findComplex(db: Database, id: string): Promise<Complex> {
  const complex = await db.models.Complex.findByPk(id, { raw: true });
  if (!complex) throw new Refusal(404, 'No such complex');
  return complex;
}

async function findBands(
  db: Queryable,
  complexId: string,
): Promise<ComplexDetail['bands']> {
  const rows = await selectRows<{ area: number }>(
    db,
    'select distinct area_m2 as area from deals where complex_id = $1 order by 1',
    [complexId],
  );
  return SIZE_BANDS.map(sizeBand => {
    const inBand = rows.filter(({ area }) => sizeBandOf(area) === sizeBand);
    const sizes = new Set(inBand.map(({ area }) => sizeOf(area)));
    return { sizeBand, sizes: [...sizes] };
  }).filter(({ sizes }) => sizes.length > 0);
}

async function findHistoryDepth(
  db: Queryable,
  regionCode: string,
): Promise<HistoryDepth> {
  const [depth] = await selectRows<HistoryDepth>(
    db,
    `select history_since as "historySince", history_complete as "historyComplete"
     from district_histories where region_code = $1`,
    [regionCode],
  );
  return depth ?? { historySince: null, historyComplete: false };
}

const findDeals = (
  db: Queryable,
  complexId: string,
  filter: DealFilter,
  cursor?: string,
): Promise<DealPage> =>
  findDealPage(
    db,
    {
      where: IN_FILTER,
      values: filterValues(complexId, filter),
      order: ['deal_date', 'price_manwon'],
    },
    cursor,
  );

export async function findComplexDetail(
  { db, clock }: Context,
  id: string,
  { dealId, band, size }: ComplexQuery,
): Promise<ComplexDetail> {
  const { pool } = db;
  const today = kstDay(clock());
  const complex = await findComplex(db, id);
  const filter = {
    band: band ?? (await findOpeningBand(pool, id, dealId)),
    size: size ?? null,
  };
  const [sales, focus, bands, page, depth, facts] = await Promise.all([
    findSales(pool, id, filter, today),
    findFocus(pool, id, filter, dealId),
    findBands(pool, id),
    findDeals(pool, id, filter),
    findHistoryDepth(pool, complex.regionCode),
    findFacts(db, id),
  ]);
  const focusId = focus ? Number(focus.id) : undefined;
  return {
    ...complex,
    ...facts,
    ...depth,
    ...page,
    date: today,
    bands,
    filter,
    focus,
    charts: await drawCharts(pool, sales, focusId, today),
  };
}

export async function findMoreComplexDeals(
  db: Database,
  id: string,
  { band, size, cursor }: ComplexDealsQuery,
): Promise<DealPage> {
  await findComplex(db, id);
  return findDeals(db.pool, id, { band, size: size ?? null }, cursor);
}
