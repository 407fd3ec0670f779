import { setTimeout as sleep } from 'node:timers/promises';
import type { RelayStatus } from '@jipkkachi/core';
import type { Context } from '../../context.ts';
import type { Queryable } from '../../db/sql.ts';
import { claimPushes, type Parcel } from './claimPushes.ts';
import { readMoment } from './moment.ts';
import { queueMorningPushes } from './morningPushes.ts';
import type { WaitingPush } from './planPushes.ts';
import {
  idsOf,
  inBatchTransaction,
  lockDevices,
  settlePushes,
} from './pushQueue.ts';
import { postToRelay } from './relay.ts';

const BATCH_SIZE = 1000;
/** While one batch is with the relay, the others use the database. */
const BATCHES_AT_ONCE = 3;
const POLL_MS = 1000;
const POLL_AFTER_FAILURE_MS = 3000;

const NOTHING = {
  sent: 0,
  retrying: 0,
  failed: 0,
  invalidAddresses: 0,
  held: 0,
  dropped: 0,
  stranded: 0,
};
type Tally = typeof NOTHING;

const pushesIn = (parcels: Parcel[]): WaitingPush[] =>
  parcels.flatMap(({ due }) => due).flatMap(({ pushes }) => pushes);

const deviceIdsIn = (parcels: Parcel[]): string[] =>
  parcels.map(({ recipient }) => recipient.id);

/** Their pushes go on at once, to a newer address or to be collected. */
async function clearAddresses(
  connection: Queryable,
  refused: Parcel[],
  now: Date,
): Promise<void> {
  if (refused.length === 0) return;
  await connection.query(
    `update devices v set push_token = null
     from unnest($1::uuid[], $2::text[]) invalid (id, token)
     where v.id = invalid.id and v.push_token = invalid.token`,
    [deviceIdsIn(refused), refused.map(({ token }) => token)],
  );
  await connection.query(
    'update pushes set review_at = $2, retry_at = null where id = any($1)',
    [idsOf(pushesIn(refused)), now],
  );
}

async function send(
  context: Context,
  parcels: Parcel[],
  tally: Tally,
): Promise<void> {
  const { db, clock, config } = context;
  if (parcels.length === 0 || !config.PUSH_RELAY_URL) return;
  const answers = await postToRelay(
    context,
    config.PUSH_RELAY_URL,
    parcels.map(({ recipient: { platform }, token, due }) =>
      due.map(({ message }) => ({ ...message, token, platform })),
    ),
  );
  const answered = (status: RelayStatus): Parcel[] =>
    parcels
      .map(parcel => ({
        ...parcel,
        due: parcel.due.filter(
          ({ message }) => (answers.get(message.id) ?? 'retry') === status,
        ),
      }))
      .filter(({ due }) => due.length > 0);
  const accepted = answered('accepted');
  const refused = answered('invalid');
  await inBatchTransaction(db, async connection => {
    await lockDevices(connection, deviceIdsIn([...accepted, ...refused]));
    await settlePushes(connection, pushesIn(accepted), clock());
    await clearAddresses(connection, refused, clock());
  });
  tally.sent += accepted.flatMap(({ due }) => due).length;
  tally.retrying += answered('retry').flatMap(({ due }) => due).length;
  tally.invalidAddresses += refused.length;
}

/** Returns whether there was anything to do. */
async function deliverBatch(context: Context, tally: Tally): Promise<boolean> {
  const moment = await readMoment(context);
  const queued = await queueMorningPushes(
    context.db.pool,
    BATCH_SIZE,
    moment.now,
  );
  const claim = await claimPushes(context, BATCH_SIZE, moment);
  if (!claim) return queued > 0;
  for (const outcome of ['held', 'dropped', 'failed', 'stranded'] as const) {
    tally[outcome] += claim[outcome];
  }
  await send(context, claim.parcels, tally);
  return true;
}

function logTally({ log }: Context, tally: Tally, ms: number): void {
  const { failed, stranded } = tally;
  if (failed > 0) log.error({ failed }, 'pushes given up');
  if (stranded > 0) log.warn({ stranded }, 'pushes need PUSH_RELAY_URL');
  if (Object.values(tally).some(Boolean)) {
    log.info({ ...tally, ms: Math.round(ms) }, 'delivery finished');
  }
}

/** One pass over everything that is due. Any number may run at once. */
export async function deliverPushes(
  context: Context,
  stopping?: AbortSignal,
): Promise<Tally> {
  const startedAt = performance.now();
  const tally = { ...NOTHING };
  async function drain(): Promise<void> {
    while (!stopping?.aborted && (await deliverBatch(context, tally)));
  }
  // Most passes find nothing, and end after one look.
  if (!(await deliverBatch(context, tally))) return tally;
  const lanes = Array.from({ length: BATCHES_AT_ONCE }, drain);
  // No lane is left running when another's failure is thrown.
  await Promise.allSettled(lanes);
  logTally(context, tally, performance.now() - startedAt);
  await Promise.all(lanes);
  return tally;
}

/** Delivers until stopped. Stopping lets the batches under way finish. */
export function startDelivery(context: Context): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function run(): Promise<void> {
    while (!signal.aborted) {
      let pause = POLL_MS;
      try {
        await deliverPushes(context, signal);
      } catch (err) {
        context.log.error({ err }, 'delivery interrupted');
        pause = POLL_AFTER_FAILURE_MS;
      }
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  }
  const running = run();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
