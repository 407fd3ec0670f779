import { kstDay } from '@jipkkachi/core';
import type { Database } from '../../db/database.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import { WANTED_KIND } from './alertKind.ts';
import type { Moment } from './moment.ts';
import type { Recipient, WaitingPush } from './planPushes.ts';
import { subjectsAt } from './subjects.ts';

type DeviceRow = Omit<Recipient, 'news' | 'waiting'> & {
  morningRegion: string | null;
};
type PushRow = Omit<WaitingPush, 'deal'> & {
  dealId: string | null;
  dataVersion: number;
};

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
         end as kind,
         (select version from data_version) as "dataVersion"
  from pushes p
  where p.device_id = any($1) and (p.created_at <= $2 or p.place is not null)`;

/** All that `planPushes` needs to know of these devices. */
export async function readRecipients(
  db: Database,
  connection: Queryable,
  deviceIds: string[],
  { now, madeBy }: Moment,
): Promise<Recipient[]> {
  const devices = await selectRows<DeviceRow>(connection, DEVICES, [deviceIds]);
  const pushes = await selectRows<PushRow>(connection, PUSHES, [
    deviceIds,
    madeBy,
  ]);
  if (!pushes[0]) return [];
  const subjects = subjectsAt(db, pushes[0].dataVersion);
  const deals = await subjects.readDeals(
    connection,
    pushes.flatMap(({ dealId }) => dealId ?? []),
  );

  const today = kstDay(now);
  const recipients = new Map<string, DeviceRow & Recipient>(
    devices.map(device => [device.id, { ...device, waiting: [] }]),
  );
  for (const push of pushes) {
    const recipient = recipients.get(push.deviceId)!;
    const { dealId } = push;
    const { morningRegion } = recipient;
    recipient.waiting.push({ ...push, deal: deals.get(dealId ?? '') ?? null });
    if (!dealId && morningRegion) {
      recipient.news = await subjects.readNews(
        connection,
        morningRegion,
        today,
      );
    }
  }
  return [...recipients.values()];
}
