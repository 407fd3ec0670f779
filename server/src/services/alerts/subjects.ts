import type { Day, MorningNews, EvidencedDeal } from '@jipkkachi/core';
import type { Database } from '../../db/database.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import {
  districtPrefix,
  EVIDENCED_DEAL_COLUMNS,
  EVIDENCED_DEAL_TABLES,
} from '../deals/dealColumns.ts';

const DEALS = `
  select ${EVIDENCED_DEAL_COLUMNS} from ${EVIDENCED_DEAL_TABLES}
  where d.id = any($1)`;

const NEWS = `
  select r.region_code as "regionCode", r.date, r.temperature,
         r.temperature_inputs as "temperatureInputs", counted.*
  from reports r, (
    select count(*) as "dealCount",
           count(*) filter (where is_record) as "recordCount",
           max(history_since) as "historySince",
           bool_and(history_complete is true) as "historyComplete"
    from deals left join district_histories using (region_code)
    where is_news and filed_on = $1 and not cancelled
      and starts_with(region_code, $3)) counted
  where r.date = $1 and r.region_code = $2 and "dealCount" > 0`;

/**
 * The deals and reports that pushes tell of. A million pushes share a few
 * thousand, so each is read once for each version of the data.
 */
class Subjects {
  private readonly deals = new Map<string, EvidencedDeal>();
  private readonly news = new Map<string, MorningNews | undefined>();

  constructor(readonly version: number) {}

  /** Has at least the deals asked for. */
  async readDeals(
    db: Queryable,
    ids: string[],
  ): Promise<ReadonlyMap<string, EvidencedDeal>> {
    const unread = [...new Set(ids)].filter(id => !this.deals.has(id));
    if (unread.length > 0) {
      for (const deal of await selectRows<EvidencedDeal>(db, DEALS, [unread])) {
        this.deals.set(deal.id, deal);
      }
    }
    return this.deals;
  }

  /** Undefined without a report that day, or a live deal left in it. */
  async readNews(
    db: Queryable,
    regionCode: string,
    day: Day,
  ): Promise<MorningNews | undefined> {
    const key = `${day} ${regionCode}`;
    if (!this.news.has(key)) {
      const values = [day, regionCode, districtPrefix(regionCode)];
      const [news] = await selectRows<MorningNews>(db, NEWS, values);
      this.news.set(key, news);
    }
    return this.news.get(key);
  }
}

const latest = new WeakMap<Database, Subjects>();

export function subjectsAt(db: Database, version: number): Subjects {
  const known = latest.get(db);
  const subjects = known?.version === version ? known : new Subjects(version);
  latest.set(db, subjects);
  return subjects;
}
