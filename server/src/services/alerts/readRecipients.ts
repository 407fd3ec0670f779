import { kstDay, type PushedDeal } from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { DEAL_COLUMNS, DEAL_TABLES } from '../deals/dealColumns.ts';
import { WANTED_KIND } from './alertKind.ts';
import type { Moment } from './moment.ts';
import { readMorningNews } from './morningPushes.ts';
import type { Recipient, WaitingPush } from './planPushes.ts';

type DeviceRow = Omit<Recipient, 'news' | 'waiting'> & {
  morningRegion: string | null;
};
type PushRow = Omit<WaitingPush, 'deal'> & { dealId: string | null };

const DEVICES = `
  select id, platform, push_token as "pushToken", language,
         quiet_start as "quietStart", quiet_end as "quietEnd",
         placed_on as "placedOn", placed_count as "placedCount",
         summarized_on as "summarizedOn", summarized_count as "summarizedCount",
         case when morning_report then report_region_code end as "morningRegion"
  from devices where id = any($1)`;

// The queue goes from empty to its fullest within minutes, so its statistics
// are always stale. A subquery leaves the planner no join to get wrong.
const PUSHES = `
  select p.device_id as "deviceId", p.id, p.deal_id::text as "dealId",
         p.created_at as "createdAt", p.placed_on as "placedOn", p.place,
         p.attempts, p.retry_at as "retryAt",
         case when p.deal_id is not null then (
           select ${WANTED_KIND} from deals d, devices v, favorites f
           where d.id = p.deal_id and v.id = p.device_id
             and f.device_id = v.id and f.complex_id = d.complex_id)
         end as kind
  from pushes p
  where p.device_id = any($1) and (p.created_at <= $2 or p.place is not null)`;

const distinct = (values: (string | null)[]): string[] =>
  [...new Set(values)].filter(value => value !== null);

async function readDeals(
  db: Queryable,
  ids: string[],
): Promise<Map<string, PushedDeal>> {
  if (ids.length === 0) return new Map();
  const deals = await selectRows<PushedDeal>(
    db,
    `select ${DEAL_COLUMNS}, h.history_since as "historySince",
            h.history_complete is true as "historyComplete"
     from ${DEAL_TABLES}
     left join district_histories h on h.region_code = d.region_code
     where d.id = any($1)`,
    [ids],
  );
  return new Map(deals.map(deal => [deal.id, deal]));
}

/** All that `planPushes` needs to know of these devices. */
export async function readRecipients(
  db: Queryable,
  deviceIds: string[],
  { now, madeBy }: Moment,
): Promise<Recipient[]> {
  const devices = await selectRows<DeviceRow>(db, DEVICES, [deviceIds]);
  const pushes = await selectRows<PushRow>(db, PUSHES, [deviceIds, madeBy]);
  const deals = await readDeals(db, distinct(pushes.map(p => p.dealId)));

  const waiting = new Map(devices.map(({ id }) => [id, [] as WaitingPush[]]));
  for (const { dealId, ...push } of pushes) {
    const deal = deals.get(dealId ?? '') ?? null;
    waiting.get(push.deviceId)!.push({ ...push, deal });
  }
  const regions = devices
    .filter(({ id }) => waiting.get(id)!.some(({ deal }) => !deal))
    .map(({ morningRegion }) => morningRegion);
  const news = await readMorningNews(db, distinct(regions), kstDay(now));

  return devices.map(({ morningRegion, ...device }) => ({
    ...device,
    news: news.get(morningRegion ?? ''),
    waiting: waiting.get(device.id)!,
  }));
}
