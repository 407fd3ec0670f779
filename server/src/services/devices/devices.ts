import {
  NATIONWIDE,
  provinceCodeOf,
  RETIRED_DISTRICTS,
  type Device,
  type DeviceChanges,
  type Registration,
} from '@jipkkachi/core';
import type { Transaction } from 'sequelize';
import type { Context } from '../../context.ts';
import type { DeviceRow } from '../../db/models/Device.ts';
import { Refusal } from '../../refusal.ts';
import { owedMorningPush } from '../alerts/morningPushes.ts';
import { morningPushDay, quietUntil } from '../alerts/pushTimes.ts';
import { withDevice } from './knownDevice.ts';

const toDevice = (row: DeviceRow): Device => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  lastSeenAt: row.lastSeenAt.toISOString(),
});

/** Someone who arrives at noon is reading the report already. */
async function passOverPublishedReport(
  { db, clock }: Context,
  id: string,
  transaction?: Transaction,
): Promise<void> {
  await db.sequelize.query(
    `update devices v set morning_on = $2
     where v.id = $1 and ${owedMorningPush('$2')}`,
    { transaction, bind: [id, morningPushDay(clock())] },
  );
}

/** A phone that still names a retired region must be able to save its settings. */
async function currentRegionCode(
  { db }: Context,
  code: string,
): Promise<string> {
  if (code === NATIONWIDE || (await db.models.Region.findByPk(code)))
    return code;
  const isRetired = RETIRED_DISTRICTS.some(
    old => old.code === code || provinceCodeOf(old.code) === code,
  );
  if (isRetired) return NATIONWIDE;
  throw new Refusal(400, 'reportRegionCode: No such region');
}

export async function changeDevice(
  context: Context,
  id: string,
  changes: DeviceChanges,
): Promise<Device> {
  const { sequelize } = context.db;
  const region = changes.reportRegionCode && {
    reportRegionCode: await currentRegionCode(
      context,
      changes.reportRegionCode,
    ),
  };
  return withDevice(context, id, async (transaction, device) => {
    const now = context.clock();
    const fields =
      device.set({ ...changes, ...region, lastSeenAt: now }).changed() || [];
    const changed = (...names: (keyof DeviceChanges)[]): boolean =>
      names.some(name => fields.includes(name));
    await device.save({ transaction });

    if (changed('quietStart', 'quietEnd', 'pushToken')) {
      await sequelize.query(
        'update pushes set review_at = $2 where device_id = $1',
        { transaction, bind: [id, now] },
      );
    }
    if (
      changed('reportRegionCode', 'morningReport') &&
      !quietUntil(device, now)
    ) {
      await passOverPublishedReport(context, id, transaction);
    }
    return toDevice(device.get());
  });
}

/** A repeat may bring a new push address, but never takes anything away. */
export async function registerDevice(
  context: Context,
  { id, platform, pushToken }: Registration,
): Promise<{ device: Device; isNew: boolean }> {
  const now = context.clock();
  const [row, isNew] = await context.db.models.Device.findCreateFind({
    where: { id },
    defaults: {
      platform,
      pushToken,
      createdAt: now,
      lastSeenAt: now,
    },
  });
  if (isNew) await passOverPublishedReport(context, id);
  const device = isNew
    ? toDevice(row.get())
    : await changeDevice(context, id, pushToken ? { pushToken } : {});
  return { device, isNew };
}

/** Its favorites, alerts and pushes go with it. */
export async function resetDevice({ db }: Context, id: string): Promise<void> {
  await db.models.Device.destroy({ where: { id } });
}
