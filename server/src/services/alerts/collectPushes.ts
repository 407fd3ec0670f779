import { alertIdSchema, type DuePushes } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { selectRows } from '../../db/sql.ts';
import { unknownDevice } from '../devices/knownDevice.ts';
import { readMoment } from './moment.ts';
import { owedMorningPush, queueMorningPush } from './morningPushes.ts';
import { DAILY_PUSHES } from './planPushes.ts';
import { decidePushes, lockDevices, settlePushes } from './pushQueue.ts';
import { morningPushDay, quietUntil, type QuietHours } from './pushTimes.ts';

interface Glance extends QuietHours {
  addressed: boolean;
  waiting: boolean;
  owedMorning: boolean;
}

// Nearly every call ends here, so the statement is named, and so prepared.
const GLANCE = {
  name: 'glance-at-pushes',
  text: `
    select v.quiet_start as "quietStart", v.quiet_end as "quietEnd",
           v.push_token is not null as addressed,
           (select count(*) > 0 from pushes where device_id = $1) as waiting,
           ${owedMorningPush('$2')} as "owedMorning"
    from devices v where v.id = $1`,
};

// A receipt is the id of its message's last push. A summary's also covers the
// earlier places in that summary, but not those that joined it since.
const RECEIVED = `
  select p.id from pushes p
  where p.device_id = $1 and (p.id = any($2) or p.place > ${DAILY_PUSHES}
    and p.place < (select max(last.place) from pushes last
                   where last.id = any($2) and last.device_id = $1
                     and last.placed_on = p.placed_on))`;

/** What the device should show now. It stays due until it is acknowledged. */
export async function collectPushes(
  context: Context,
  deviceId: string,
): Promise<DuePushes> {
  const { db, clock, config } = context;
  const now = clock();
  const { rows } = await db.pool.query<Glance>({
    ...GLANCE,
    values: [deviceId, morningPushDay(now)],
  });
  const [glance] = rows;
  if (!glance) throw unknownDevice();
  const { waiting, owedMorning, addressed } = glance;
  const goesByRelay = addressed && config.PUSH_RELAY_URL;
  if (!(waiting || owedMorning) || goesByRelay || quietUntil(glance, now)) {
    return { messages: [] };
  }

  const moment = await readMoment(context);
  const [plan] = await db.transaction(async connection => {
    await lockDevices(connection, [deviceId]);
    if (owedMorning) await queueMorningPush(connection, deviceId, moment.now);
    return decidePushes(db, connection, [deviceId], moment);
  });
  return {
    messages: (plan?.due ?? []).map(({ message, pushes }) => ({
      ...message,
      receipt: pushes.at(-1)!.id,
    })),
  };
}

/** A receipt that names nothing is ignored: it may be a repeat. */
export async function acknowledgePushes(
  { db, clock }: Context,
  deviceId: string,
  receipts: string[],
): Promise<void> {
  const ids = receipts.filter(text => alertIdSchema.safeParse(text).success);
  await db.transaction(async connection => {
    if (!(await lockDevices(connection, [deviceId]))) throw unknownDevice();
    const received = await selectRows<{ id: string }>(connection, RECEIVED, [
      deviceId,
      ids,
    ]);
    await settlePushes(connection, received, clock());
  });
}
