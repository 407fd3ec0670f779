import { addMonths, firstDayOf, sizeBandOf } from '@jipkkachi/core';
import type pg from 'pg';
import { copyRows, type CopyValue } from '../../db/copy.ts';
import type { MonthRead } from '../feed/readMonth.ts';
import type { Sale } from '../feed/readSale.ts';

export interface ClassifiedRead extends MonthRead {
  isNews: boolean;
}

/** Matches two rows on a deal's key, in a form that can be hashed. */
export const sameKey = (a: string, b: string): string => `
  ${a}.complex_id = ${b}.complex_id and ${a}.deal_date = ${b}.deal_date
  and ${a}.price_manwon = ${b}.price_manwon and ${a}.area_m2 = ${b}.area_m2
  and coalesce(${a}.floor, -9999) = coalesce(${b}.floor, -9999)`;

/**
 * `incoming` holds one district's reply, a row per key. `differences` holds
 * what it would change: a null `deal_id` is a new deal, and null `live_rows`
 * a stored deal that the reply misses.
 */
export async function createStaging(connection: pg.ClientBase): Promise<void> {
  await connection.query(`
    create temp table if not exists incoming (
      complex_id text collate "C", deal_date date, price_manwon integer,
      area_m2 numeric, floor smallint, size_band size_band,
      live_rows smallint, direct boolean, is_news boolean
    ) on commit delete rows;
    create temp table if not exists differences (like incoming, deal_id bigint)
      on commit delete rows`);
}

function rowsByKey({ sales, isNews }: ClassifiedRead): CopyValue[][] {
  const twins = new Map<string, [Sale, ...Sale[]]>();
  for (const sale of sales) {
    const key = `${sale.dealDate} ${sale.priceManwon} ${sale.areaM2} ${sale.floor} ${sale.complexId}`;
    const group = twins.get(key);
    if (group) group.push(sale);
    else twins.set(key, [sale]);
  }
  return Array.from(twins.values(), group => {
    const [{ complexId, dealDate, priceManwon, areaM2, floor }] = group;
    const live = group.filter(sale => !sale.cancelled);
    const direct = (live.length ? live : group).every(sale => sale.direct);
    const key = [complexId, dealDate, priceManwon, areaM2, floor];
    return [...key, sizeBandOf(areaM2), live.length, direct, isNews];
  });
}

/** Fills both tables. */
export async function stageDifferences(
  connection: pg.ClientBase,
  district: string,
  reads: ClassifiedRead[],
): Promise<void> {
  await copyRows(connection, 'incoming', reads.flatMap(rowsByKey));
  await connection.query(
    `insert into differences
     select i.*, coalesce(d.id,
       (select id from deals elsewhere where ${sameKey('elsewhere', 'i')}))
     from incoming i
     full join (
       select stored.* from unnest($2::date[], $3::date[]) as month (first, next),
       lateral (select * from deals where region_code = $1
                and deal_date >= month.first and deal_date < month.next
                offset 0) stored
     ) d on ${sameKey('d', 'i')}
     where d.missing_since is not null
        or (i.live_rows, i.direct) is distinct from (d.live_rows, d.direct)`,
    [
      district,
      reads.map(({ month }) => firstDayOf(month)),
      reads.map(({ month }) => firstDayOf(addMonths(month, 1))),
    ],
  );
  // Without figures, the planner may scan all deals to change a handful.
  await connection.query('analyze differences (deal_id, live_rows)');
}
