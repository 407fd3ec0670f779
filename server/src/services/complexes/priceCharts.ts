import {
  addDays,
  CHART_RANGE_DAYS,
  type ChartPoint,
  type ComplexDetail,
  type Day,
  type DealFilter,
  type PriceChart,
} from '@jipkkachi/core';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import { filterValues, IN_FILTER } from './dealFilter.ts';
import { countUpTo, marketPriceOf, type Sale } from './marketPrice.ts';
import { thinSales } from './thinSales.ts';

const MEDIAN_STEPS = 52;

/** The filter's live deals in date order, read from the index alone. */
export async function findSales(
  db: Queryable,
  complexId: string,
  filter: DealFilter,
  today: Day,
): Promise<Sale[]> {
  // A few JSON arrays parse several times faster than 15,000 rows.
  const { ids, days, prices, directIds } = await selectOne<{
    ids: number[] | null;
    days: number[];
    prices: number[];
    directIds: number[] | null;
  }>(
    db,
    `select json_agg(id) as ids, json_agg(day) as days,
       json_agg(price_manwon) as prices,
       json_agg(id) filter (where direct) as "directIds"
     from (select d.id, d.deal_date - $4::date as day, d.price_manwon, d.direct
           from deals d where ${IN_FILTER} and not d.cancelled
           order by d.deal_date, d.filed_on, d.id) dated`,
    [...filterValues(complexId, filter), today],
  );
  const direct = new Set(directIds);
  return (ids ?? []).map((id, index) => ({
    id,
    day: days[index]!,
    priceManwon: prices[index]!,
    direct: direct.has(id),
  }));
}

const findPoints = (db: Queryable, sales: Sale[]): Promise<ChartPoint[]> =>
  selectRows<ChartPoint>(
    db,
    `select d.id::text, d.deal_date as "dealDate",
       d.price_manwon as "priceManwon", d.area_m2 as "areaM2", d.floor,
       d.direct, d.is_record as "isRecord"
     from deals d where d.id = any($1) order by d.deal_date, d.id`,
    [sales.map(sale => sale.id)],
  );

/** Evenly spaced days from `first` to today. */
const stepsFrom = (first: number): number[] => [
  ...new Set(
    Array.from({ length: MEDIAN_STEPS + 1 }, (_, step) =>
      Math.round(first - (first * step) / MEDIAN_STEPS),
    ),
  ),
];

export async function drawCharts(
  db: Queryable,
  sales: Sale[],
  focusId: number | undefined,
  today: Day,
): Promise<ComplexDetail['charts']> {
  const marketPrice = marketPriceOf(sales);

  async function chart(days: number): Promise<PriceChart> {
    const inRange = sales.slice(countUpTo(sales, -days - 1));
    const steps = sales[0] ? stepsFrom(Math.max(sales[0].day, -days)) : [];
    return {
      dealCount: inRange.length,
      points: await findPoints(db, thinSales(inRange, focusId)),
      median: steps.map(day => ({
        date: addDays(today, day),
        priceManwon: marketPrice(day),
      })),
    };
  }

  const [oneYear, threeYears, all] = await Promise.all([
    chart(CHART_RANGE_DAYS['1y']),
    chart(CHART_RANGE_DAYS['3y']),
    chart(CHART_RANGE_DAYS.all),
  ]);
  return { '1y': oneYear, '3y': threeYears, all };
}
