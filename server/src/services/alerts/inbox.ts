import type { AlertPage, Deal } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import { selectOne, selectRows } from '../../db/sql.ts';
import { DEAL_COLUMNS, DEAL_TABLES } from '../deals/dealColumns.ts';
import { seeDevice, withDevice } from '../devices/knownDevice.ts';

const PAGE_SIZE = 50;

// Both read the device's index entries alone. "offset 0" keeps the planner
// from walking everyone's alerts in the order of their ids instead.
const PAGE_IDS = `
  select (select count(*) from alerts where device_id = $1 and not read)
           as "unreadCount",
         array(select id
               from (select id from alerts where device_id = $1 offset 0) own
               where $2::uuid is null or id < $2
               order by id desc limit ${PAGE_SIZE + 1}) as ids`;

export async function readInbox(
  context: Context,
  deviceId: string,
  cursor?: string,
): Promise<AlertPage> {
  const { pool, models } = context.db;
  const [{ ids, unreadCount }] = await Promise.all([
    selectOne<{ ids: string[]; unreadCount: number }>(pool, PAGE_IDS, [
      deviceId,
      cursor,
    ]),
    seeDevice(context, deviceId),
  ]);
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
  const { Alert } = context.db.models;
  await withDevice(context, deviceId, async transaction => {
    // The index knows which are unread; an update would visit the year's rows.
    const unread = await Alert.findAll({
      attributes: ['id'],
      where: { deviceId, read: false, ...(alertId && { id: alertId }) },
      raw: true,
      transaction,
    });
    await Alert.update(
      { read: true },
      { where: { id: unread.map(({ id }) => id) }, transaction },
    );
  });
}
