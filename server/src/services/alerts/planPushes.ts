import { createHash } from 'node:crypto';
import {
  kstDay,
  wordAlertPush,
  wordMorningPush,
  wordSummaryPush,
  type Alert,
  type Day,
  type Device,
  type MorningNews,
  type PushedAlert,
  type EvidencedDeal,
  type PushMessage,
} from '@jipkkachi/core';
import { isNight, quietUntil, type QuietHours } from './pushTimes.ts';

export const DAILY_PUSHES = 20;
const PUSH_LIFETIME_MS = 24 * 60 * 60_000;

export interface WaitingPush {
  deviceId: string;
  id: string;
  createdAt: Date;
  /** As it stands now. Null for the morning push. */
  deal: EvidencedDeal | null;
  /** What the device wants for that deal now, if anything. */
  kind: Alert['kind'] | null;
  /** Its place among the device's alerts of a day, once it has been due. */
  placedOn: Day | null;
  place: number | null;
  attempts: number;
  retryAt: Date | null;
}

export interface Recipient
  extends
    QuietHours,
    Pick<Device, 'id' | 'platform' | 'pushToken' | 'language'> {
  placedOn: Day | null;
  placedCount: number;
  summarizedOn: Day | null;
  summarizedCount: number;
  /** Today's report on its region, if there is one. */
  news?: MorningNews;
  waiting: WaitingPush[];
}

export interface DueMessage {
  message: PushMessage;
  /** One, or all that a summary stands for, in the order of their places. */
  pushes: WaitingPush[];
}

export interface Plan {
  recipient: Recipient;
  /** Never to be pushed. */
  dropped: WaitingPush[];
  held: { pushes: WaitingPush[]; until: Date } | null;
  due: DueMessage[];
  /** Those that took a place in today's count just now. */
  placed: WaitingPush[];
}

type WantedAlert = WaitingPush & PushedAlert;
type PlacedAlert = WantedAlert & { placedOn: Day; place: number };

export const expiryOf = ({ createdAt }: WaitingPush): Date =>
  new Date(createdAt.getTime() + PUSH_LIFETIME_MS);

const isWantedAlert = (push: WaitingPush): push is WantedAlert =>
  push.deal !== null && push.kind !== null;

const recordsFirst = (a: WantedAlert, b: WantedAlert): number =>
  Number(b.kind === 'record') - Number(a.kind === 'record') ||
  b.deal.priceManwon - a.deal.priceManwon ||
  Number(a.deal.id) - Number(b.deal.id);

/**
 * An alert that has been due may be on the phone already, so it keeps its
 * place, and with it its message id. Only a push of its own that is left over
 * from yesterday takes a new place, ahead of all others: it arrives today.
 */
function place(
  alerts: WantedAlert[],
  { placedOn, placedCount }: Recipient,
  today: Day,
): { kept: PlacedAlert[]; placed: PlacedAlert[] } {
  const keepsPlace = (alert: WantedAlert): alert is PlacedAlert =>
    alert.placedOn !== null &&
    (alert.placedOn >= today || Number(alert.place) > DAILY_PUSHES);
  // The count never steps back a day, though one server's clock may lag.
  const day = placedOn && placedOn > today ? placedOn : today;
  const taken = placedOn === day ? placedCount : 0;
  return {
    kept: alerts.filter(keepsPlace),
    placed: alerts
      .filter(alert => !keepsPlace(alert))
      .sort((a, b) => Number(!a.place) - Number(!b.place) || recordsFirst(a, b))
      .map((alert, i) => ({ ...alert, placedOn: day, place: taken + i + 1 })),
  };
}

type Draft = Omit<PushMessage, 'silent'> &
  Pick<DueMessage, 'pushes'> & { isUpdate?: boolean };

const draftAlert = (alert: WantedAlert, { language }: Recipient): Draft => ({
  id: alert.id,
  ...wordAlertPush(alert, language),
  data: {
    kind: alert.kind,
    complexId: alert.deal.complexId,
    alertId: alert.id,
    dealId: alert.deal.id,
  },
  pushes: [alert],
});

function draftSummaries(alerts: PlacedAlert[], recipient: Recipient): Draft[] {
  const { id, language, summarizedOn, summarizedCount } = recipient;
  return [...new Set(alerts.map(({ placedOn }) => placedOn))].map(day => {
    const pushes = alerts.filter(({ placedOn }) => placedOn === day);
    const shown = summarizedOn === day ? summarizedCount : 0;
    const [lead] = pushes.toSorted(recordsFirst);
    // The device id is a credential, which the relay must not learn.
    const digest = createHash('sha256').update(`${id} ${day}`).digest('hex');
    return {
      id: `summary-${digest.slice(0, 32)}`,
      ...wordSummaryPush(lead!, shown + pushes.length, language),
      data: { kind: 'summary' },
      pushes,
      isUpdate: shown > 0,
    };
  });
}

const draftMorning = (
  push: WaitingPush,
  news: MorningNews,
  { language }: Recipient,
): Draft => ({
  id: push.id,
  ...wordMorningPush(news, language),
  data: { kind: 'morning', regionCode: news.regionCode },
  pushes: [push],
});

/** What a device is to be told at `now`, whichever way its pushes travel. */
export function planPushes(recipient: Recipient, now: Date): Plan {
  const { waiting, news } = recipient;
  const isCurrent = (push: WaitingPush): boolean =>
    push.deal
      ? isWantedAlert(push) && now < expiryOf(push)
      : kstDay(push.createdAt) === news?.date;
  const current = waiting.filter(isCurrent);
  const dropped = waiting.filter(push => !isCurrent(push));

  const until = quietUntil(recipient, now);
  if (until) {
    const held = { pushes: current, until };
    return { recipient, dropped, held, due: [], placed: [] };
  }

  const { kept, placed } = place(
    current.filter(isWantedAlert),
    recipient,
    kstDay(now),
  );
  const alerts = [...kept, ...placed].sort((a, b) => a.place - b.place);
  const drafts = [
    ...alerts
      .filter(alert => alert.place <= DAILY_PUSHES)
      .sort(recordsFirst)
      .map(alert => draftAlert(alert, recipient)),
    ...draftSummaries(
      alerts.filter(alert => alert.place > DAILY_PUSHES),
      recipient,
    ),
    ...current.flatMap(push =>
      news && !push.deal ? draftMorning(push, news, recipient) : [],
    ),
  ];
  const night = isNight(now);
  const due = drafts.map(({ pushes, isUpdate = false, ...message }) => ({
    message: { ...message, silent: night || isUpdate },
    pushes,
  }));
  return { recipient, dropped, held: null, due, placed };
}
