import {
  addMonths,
  kstDay,
  kstTime,
  monthOf,
  type TimeOfDay,
} from '@jipkkachi/core';
import type { Config } from '../config.ts';
import type { LoadOptions } from '../services/loads/load.ts';
import { LOAD_KINDS, type LoadKind } from '../services/loads/loadKinds.ts';
import {
  notDoneBy,
  standsFor,
  type LoadEntry,
} from '../services/loads/loadLedger.ts';

export const REPORT_DEADLINE: TimeOfDay = '07:00';

const MINUTE_MS = 60_000;
const LONGEST_PAUSE_MINUTES = 60;

export interface OwedLoad {
  kind: LoadKind;
  districts: string[];
}

/** What should have been read by now and was not, given today's loads. */
export const owedLoads = (
  loads: LoadEntry[],
  districts: string[],
  now: Date,
): OwedLoad[] =>
  (['full', 'recent'] as const)
    .filter(kind => kstTime(now) >= LOAD_KINDS[kind].at)
    .map(kind => ({
      kind,
      districts: notDoneBy(
        loads.filter(load => standsFor(load, kind)),
        districts,
      ),
    }))
    // A load killed after its last district still owes its reports.
    .filter(
      ({ kind, districts }) =>
        districts.length > 0 ||
        loads.findLast(load => load.kind === kind)?.finishedAt === null,
    );

const isQuotaSpent = (loads: LoadEntry[]): boolean =>
  loads.at(-1)?.stoppedBy === 'quota';

const hasRested = (
  load: LoadEntry | undefined,
  minutes: number,
  now: Date,
): boolean =>
  !load?.finishedAt ||
  now.getTime() - load.finishedAt.getTime() >= minutes * MINUTE_MS;

type Quota = Pick<Config, 'MOLIT_DAILY_QUOTA' | 'MOLIT_QUOTA_RESERVE'>;

function quotaAboveReserve(loads: LoadEntry[], quota: Quota): number {
  // The feed's own figure where it gave one, and our count where it did not.
  const left = loads.reduce(
    (rest, load) => load.quotaRemaining ?? rest - load.requests,
    quota.MOLIT_DAILY_QUOTA,
  );
  return Math.max(0, left - quota.MOLIT_QUOTA_RESERVE);
}

/** Retries wait 2, 4, 8… minutes, so that a bad day does not drain the quota. */
export function dueLoad(
  loads: LoadEntry[],
  districts: string[],
  now: Date,
  quota: Quota,
): LoadOptions | undefined {
  if (isQuotaSpent(loads)) return undefined;
  for (const owed of owedLoads(loads, districts, now)) {
    const earlier = loads.filter(load => standsFor(load, owed.kind));
    const tries = earlier.filter(load =>
      owed.districts.every(district => load.districts.includes(district)),
    );
    const pause = Math.min(2 ** tries.length, LONGEST_PAUSE_MINUTES);
    if (!hasRested(tries.at(-1), pause, now)) continue;

    const { at, months } = LOAD_KINDS.recent;
    const isSecondDue = kstTime(now) >= at;
    const firstRecent = addMonths(monthOf(kstDay(now)), 1 - months);
    return {
      ...owed,
      date: kstDay(now),
      // Early retries leave the reserve to the second load.
      maxRequests:
        tries.length > 0 && !isSecondDue
          ? quotaAboveReserve(loads, quota)
          : undefined,
      // A late retry also stands for the second load, so it rereads those months.
      wasRead: (district, month) =>
        !(isSecondDue && month >= firstRecent) &&
        earlier.some(load => load.partReads[district]?.includes(month)),
    };
  }
  return undefined;
}

/** What the backfill may spend: nothing until both of today's loads are done. */
export function spareRequests(
  loads: LoadEntry[],
  districts: string[],
  now: Date,
  quota: Quota,
): number {
  const bothDone =
    kstTime(now) >= LOAD_KINDS.recent.at &&
    owedLoads(loads, districts, now).length === 0;
  return bothDone && !isQuotaSpent(loads) ? quotaAboveReserve(loads, quota) : 0;
}

/** After a round with failures, the backfill leaves the feed alone for a while. */
export const hasBackfillRested = (loads: LoadEntry[], now: Date): boolean =>
  hasRested(
    loads.findLast(
      load =>
        load.kind === 'backfill' &&
        load.stoppedBy !== 'shutdown' &&
        load.doneDistricts.length < load.districts.length,
    ),
    LONGEST_PAUSE_MINUTES,
    now,
  );
