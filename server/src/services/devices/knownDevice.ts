import { UNKNOWN_DEVICE } from '@jipkkachi/core';
import { Transaction } from 'sequelize';
import type { Context } from '../../context.ts';
import type { Models } from '../../db/models/index.ts';
import { Refusal } from '../../refusal.ts';

/** Spares most reads a write. */
const LAST_SEEN_PRECISION_MS = 60 * 60_000;

export const unknownDevice = (): Refusal =>
  new Refusal(404, 'This device is not registered', UNKNOWN_DEVICE);

/** Refuses an unknown device, and notes that a known one was seen. */
export async function seeDevice(
  { db, clock }: Context,
  id: string,
): Promise<void> {
  const device = await db.models.Device.findByPk(id);
  if (!device) throw unknownDevice();
  const now = clock();
  if (now.getTime() - device.lastSeenAt.getTime() >= LAST_SEEN_PRECISION_MS) {
    await device.update({ lastSeenAt: now });
  }
}

/**
 * Runs `work` with the device's row locked. Whatever changes several of a
 * device's rows takes this lock first, senders included, so none can deadlock.
 */
export const withDevice = <Result>(
  { db }: Context,
  id: string,
  work: (
    transaction: Transaction,
    device: InstanceType<Models['Device']>,
  ) => Promise<Result>,
): Promise<Result> =>
  db.sequelize.transaction(async transaction => {
    const device = await db.models.Device.findByPk(id, {
      transaction,
      // Weak enough not to wait for a load that is making the device's alerts.
      lock: Transaction.LOCK.NO_KEY_UPDATE,
    });
    if (!device) throw unknownDevice();
    return work(transaction, device);
  });
