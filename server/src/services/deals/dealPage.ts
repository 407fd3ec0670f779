import { dealIdSchema, type Deal, type DealPage } from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { Refusal } from '../../refusal.ts';
import { DEAL_COLUMNS, DEAL_TABLES } from './dealColumns.ts';

interface DealList {
  /** A condition on the deals `d`, and its values. */
  where: string;
  values: unknown[];
  /** Columns that never change, each sorted downwards. */
  order: string[];
}

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 40;

async function checkCursor(db: Queryable, cursor: string): Promise<void> {
  const known =
    dealIdSchema.safeParse(cursor).success &&
    (await db.query('select from deals where id = $1', [cursor])).rowCount;
  if (!known) throw new Refusal(400, 'cursor: Expected a nextCursor');
}

/**
 * A cursor is the id of the last deal shown. Deals are never deleted, so a
 * load between two pages neither repeats a row nor skips one.
 */
export async function findDealPage(
  db: Queryable,
  { where, values, order }: DealList,
  cursor?: string,
): Promise<DealPage> {
  if (cursor) await checkCursor(db, cursor);
  const size = cursor ? NEXT_PAGE_SIZE : FIRST_PAGE_SIZE;
  const key = [...order, 'id'].map(column => `d.${column}`);
  const lastId = `$${values.length + 1}::bigint`;
  const rows = await selectRows<Deal>(
    db,
    `select ${DEAL_COLUMNS} from ${DEAL_TABLES}
     where ${where} and (${lastId} is null
       or (${key}) < (select ${key} from deals d where d.id = ${lastId}))
     order by ${key.map(column => `${column} desc`)} limit ${size + 1}`,
    [...values, cursor],
  );
  const deals = rows.slice(0, size);
  return { deals, nextCursor: rows.length > size ? deals.at(-1)!.id : null };
}
