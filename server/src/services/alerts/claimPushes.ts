import type { Context } from '../../context.ts';
import { selectRows, type Queryable } from '../../db/sql.ts';
import type { Moment } from './moment.ts';
import {
  expiryOf,
  type DueMessage,
  type Plan,
  type Recipient,
  type WaitingPush,
} from './planPushes.ts';
import {
  decidePushes,
  dropPushes,
  idsOf,
  inBatchTransaction,
  updateEach,
} from './pushQueue.ts';

const MINUTE_MS = 60_000;
/** Waits of 1, 2, 4, 8 and then 10 minutes: about three hours in all. */
const MAX_ATTEMPTS = 20;
const LONGEST_WAIT_MINUTES = 10;

export interface Parcel {
  recipient: Recipient;
  token: string;
  due: DueMessage[];
}

export interface Claim {
  /** To be posted now. No sender takes them again until their retry is due. */
  parcels: Parcel[];
  held: number;
  dropped: number;
  /** Out of attempts. */
  failed: number;
  /** Have a push address, but there is no relay. */
  stranded: number;
}

type Review = Pick<WaitingPush, 'id' | 'attempts' | 'retryAt'> & {
  reviewAt: Date;
};

const CLAIM_DEVICES = `
  select distinct id from (
    select v.id from pushes p cross join lateral (
      select id from devices where id = p.device_id
      for no key update skip locked) v
    where p.review_at <= $1 and p.created_at <= $2
    order by p.review_at limit $3) claimed`;

/** Sorts out what goes to the relay now, and when to look at each push next. */
function schedule(
  plans: Plan[],
  hasRelay: boolean,
  now: Date,
): { parcels: Parcel[]; reviews: Review[]; spent: WaitingPush[] } {
  const parcels: Parcel[] = [];
  const reviews: Review[] = [];
  const spent: WaitingPush[] = [];
  const inMinutes = (minutes: number): Date =>
    new Date(now.getTime() + minutes * MINUTE_MS);
  const review = (pushes: WaitingPush[], changes: Partial<Review>): number =>
    reviews.push(
      ...pushes.map(push => ({
        ...push,
        reviewAt: expiryOf(push),
        ...changes,
      })),
    );

  // An attempt is booked as failed before it is made, so a sender that dies
  // leaves nothing to repair.
  function bookAttempt({ pushes }: DueMessage): boolean {
    const busyUntil = new Date(Math.max(...pushes.map(p => Number(p.retryAt))));
    if (busyUntil > now) {
      review(pushes, { reviewAt: busyUntil });
      return false;
    }
    const attempts = Math.min(...pushes.map(push => push.attempts));
    if (attempts >= MAX_ATTEMPTS) {
      spent.push(...pushes);
      return false;
    }
    const retryAt = inMinutes(Math.min(2 ** attempts, LONGEST_WAIT_MINUTES));
    review(pushes, { reviewAt: retryAt, retryAt, attempts: attempts + 1 });
    return true;
  }

  for (const { recipient, held, due } of plans) {
    const token = recipient.pushToken;
    if (held) {
      review(held.pushes, { reviewAt: held.until });
    } else if (token && hasRelay) {
      const booked = due.filter(bookAttempt);
      if (booked.length > 0) parcels.push({ recipient, token, due: booked });
    } else {
      // Left for the phone to collect, or for a sender that has a relay.
      const pushes = due.flatMap(message => message.pushes);
      review(pushes, token ? { reviewAt: inMinutes(1) } : {});
    }
  }
  return { parcels, reviews, spent };
}

const storeReviews = (
  connection: Queryable,
  reviews: Review[],
): Promise<void> =>
  updateEach(
    connection,
    'pushes',
    reviews.map(({ id, reviewAt, retryAt, attempts }) => [
      id,
      { review_at: reviewAt, retry_at: retryAt, attempts },
    ]),
  );

/** Decides for up to `limit` devices that no other sender is deciding for. */
export const claimPushes = (
  { db, config }: Context,
  limit: number,
  moment: Moment,
): Promise<Claim | null> =>
  inBatchTransaction(db, async connection => {
    const { now, madeBy } = moment;
    const devices = await selectRows<{ id: string }>(
      connection,
      CLAIM_DEVICES,
      [now, madeBy, limit],
    );
    if (devices.length === 0) return null;
    const hasRelay = config.PUSH_RELAY_URL !== undefined;
    const plans = await decidePushes(db, connection, idsOf(devices), moment);
    const { parcels, reviews, spent } = schedule(plans, hasRelay, now);
    await dropPushes(connection, spent);
    await storeReviews(connection, reviews);
    return {
      parcels,
      held: plans.flatMap(({ held }) => held?.pushes ?? []).length,
      dropped: plans.flatMap(({ dropped }) => dropped).length,
      failed: spent.length,
      stranded: hasRelay
        ? 0
        : plans.flatMap(plan => (plan.recipient.pushToken ? plan.due : []))
            .length,
    };
  });
