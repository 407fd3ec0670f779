import type { Alert } from '@jipkkachi/core';
import type { Queryable } from '../../db/sql.ts';
import type { Moment } from './moment.ts';
import {
  DAILY_PUSHES,
  planPushes,
  type Plan,
  type WaitingPush,
} from './planPushes.ts';
import { readRecipients } from './readRecipients.ts';

// Everything here runs in a transaction that holds the devices' row locks.

type PushKey = Pick<WaitingPush, 'id'>;

export const idsOf = (pushes: PushKey[]): string[] =>
  pushes.map(({ id }) => id);

/** Returns how many of them exist. */
export async function lockDevices(
  connection: Queryable,
  deviceIds: string[],
): Promise<number> {
  const { rowCount } = await connection.query(
    'select from devices where id = any($1) order by id for no key update',
    [deviceIds],
  );
  return rowCount ?? 0;
}

async function markAlerts(
  connection: Queryable,
  pushes: WaitingPush[],
  status: Alert['status'],
): Promise<void> {
  const alertIds = idsOf(pushes.filter(({ deal }) => deal));
  if (alertIds.length === 0) return;
  await connection.query(
    'update alerts set status = $2 where id = any($1) and status <> $2',
    [alertIds, status],
  );
}

async function storePlaces(
  connection: Queryable,
  placed: WaitingPush[],
): Promise<void> {
  if (placed.length === 0) return;
  await connection.query(
    `with stored as (
       update pushes p set placed_on = given.day, place = given.place
       from unnest($1::uuid[], $2::date[], $3::int[]) given (id, day, place)
       where p.id = given.id and p.id = any($1)
       returning p.device_id, p.placed_on, p.place)
     update devices v set placed_on = last.placed_on, placed_count = last.place
     from (select device_id, placed_on, max(place) as place
           from stored group by device_id, placed_on) last
     where v.id = last.device_id`,
    [idsOf(placed), placed.map(p => p.placedOn), placed.map(p => p.place)],
  );
}

/** Gives up on pushes. Their alerts stay in the inbox. */
export async function dropPushes(
  connection: Queryable,
  pushes: WaitingPush[],
): Promise<void> {
  if (pushes.length === 0) return;
  await connection.query('delete from pushes where id = any($1)', [
    idsOf(pushes),
  ]);
  await markAlerts(connection, pushes, 'failed');
}

/**
 * Decides what is due and stores the decision. Places are stored before
 * anything travels, so a repeat after a crash spends none of the cap.
 */
export async function decidePushes(
  connection: Queryable,
  deviceIds: string[],
  moment: Moment,
): Promise<Plan[]> {
  const recipients = await readRecipients(connection, deviceIds, moment);
  const plans = recipients.map(recipient => planPushes(recipient, moment.now));
  const dropped = plans.flatMap(plan => plan.dropped);
  const held = plans.flatMap(plan => plan.held?.pushes ?? []);
  const due = plans.flatMap(plan => plan.due).flatMap(({ pushes }) => pushes);
  const placed = plans.flatMap(plan => plan.placed);
  await dropPushes(connection, dropped);
  await markAlerts(connection, held, 'held');
  await markAlerts(connection, due, 'queued');
  await storePlaces(connection, placed);
  return plans;
}

/** Records that pushes have arrived. Repeating it changes nothing. */
export async function settlePushes(
  connection: Queryable,
  pushes: PushKey[],
  now: Date,
): Promise<void> {
  if (pushes.length === 0) return;
  await connection.query(
    `with settled as (
       delete from pushes where id = any($1) returning *
     ), marked as (
       update alerts set status = 'sent', sent_at = $2
       where id = any(array(select id from settled where deal_id is not null))
     )
     update devices v set
       summarized_on = summary.placed_on,
       summarized_count = summary.added + case
         when v.summarized_on = summary.placed_on then v.summarized_count
         else 0 end
     from (select distinct on (device_id) device_id, placed_on, count(*) as added
           from settled where place > ${DAILY_PUSHES}
           group by device_id, placed_on
           order by device_id, placed_on desc) summary
     where v.id = summary.device_id
       and (v.summarized_on > summary.placed_on) is not true`,
    [idsOf(pushes), now],
  );
}
