import type { AlertPage, Deal } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { selectOne, selectRows } from '../../db/sql.ts';
import { DEAL_COLUMNS, DEAL_TABLES } from '../deals/dealColumns.ts';
import { seeDevice, withDevice } from '../devices/knownDevice.ts';

const PAGE_SIZE = 50;

// One pass over the device's index entries. "materialized" keeps the planner
// from walking everyone's alerts in the order of their ids instead.
const PAGE_IDS = `
  with own as materialized (select id, read from alerts where device_id = $1)
  select (select count(*) from own where not read) as "unreadCount",
         array(select id from own where $2::uuid is null or id < $2
               order by id desc limit ${PAGE_SIZE + 1}) as ids`;

export async function readInbox(
  context: Context,
  deviceId: string,
  cursor?: string,
): Promise<AlertPage> {
  const { pool, models } = context.db;
  await seeDevice(context, deviceId);
  const { ids, unreadCount } = await selectOne<{
    ids: string[];
    unreadCount: number;
  }>(pool, PAGE_IDS, [deviceId, cursor]);
  const pageIds = ids.slice(0, PAGE_SIZE);
  const alerts = await models.Alert.findAll({
    where: { id: pageIds },
    order: [['id', 'desc']],
    raw: true,
  });
  const deals = await selectRows<Deal>(
    pool,
    `select ${DEAL_COLUMNS} from ${DEAL_TABLES} where d.id = any($1)`,
    [alerts.map(({ dealId }) => dealId)],
  );
  return {
    alerts: alerts.map(alert => ({
      ...alert,
      createdAt: alert.createdAt.toISOString(),
      sentAt: alert.sentAt?.toISOString() ?? null,
      deal: deals.find(({ id }) => id === alert.dealId)!,
    })),
    nextCursor: ids.length > PAGE_SIZE ? pageIds.at(-1)! : null,
    unreadCount,
  };
}

/** Without an alert, marks all of the device's. */
export async function markRead(
  context: Context,
  deviceId: string,
  alertId?: string,
): Promise<void> {
  await withDevice(context, deviceId, transaction =>
    context.db.models.Alert.update(
      { read: true },
      {
        where: { deviceId, read: false, ...(alertId && { id: alertId }) },
        transaction,
      },
    ),
  );
}
