import {
  SIZE_BANDS,
  type DealFilter,
  type EvidencedDeal,
  type SizeBand,
} from '@jipkkachi/core';
import { selectOne, selectRows, type Queryable } from '../../db/sql.ts';
import {
  EVIDENCED_DEAL_COLUMNS,
  EVIDENCED_DEAL_TABLES,
  LAST_FILED_FIRST,
} from '../deals/dealColumns.ts';
import { filterValues, IN_FILTER } from './dealFilter.ts';

const LAST_FILED = `${LAST_FILED_FIRST} limit 1`;

/** The band of the tapped deal, else of the last filed live one, else any. */
export async function findOpeningBand(
  db: Queryable,
  complexId: string,
  dealId: string | undefined,
): Promise<SizeBand> {
  const { band } = await selectOne<{ band: SizeBand | null }>(
    db,
    `select coalesce(
       (select size_band from deals where complex_id = $1 and id = $2),
       (select band from unnest(enum_range(null::size_band)) band,
          lateral (select d.filed_on, d.deal_date, d.price_manwon, d.id
                   from deals d
                   where d.complex_id = $1 and d.size_band = band
                     and not d.cancelled ${LAST_FILED}) d
        ${LAST_FILED}),
       (select size_band from deals where complex_id = $1
        order by deal_date desc limit 1)) as band`,
    [complexId, dealId],
  );
  return band ?? SIZE_BANDS[0];
}

/** The tapped deal if the filter has it, else the last filed live one. */
export async function findFocus(
  db: Queryable,
  complexId: string,
  filter: DealFilter,
  dealId: string | undefined,
): Promise<EvidencedDeal | null> {
  const [focus] = await selectRows<EvidencedDeal>(
    db,
    `select ${EVIDENCED_DEAL_COLUMNS} from ${EVIDENCED_DEAL_TABLES}
     where d.id = coalesce(
       (select d.id from deals d where ${IN_FILTER} and d.id = $4),
       (select d.id from deals d where ${IN_FILTER} and not d.cancelled
        ${LAST_FILED}))`,
    [...filterValues(complexId, filter), dealId],
  );
  return focus ?? null;
}
