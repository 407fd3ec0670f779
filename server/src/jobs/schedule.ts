import { kstDay, kstTime, type Day, type TimeOfDay } from '@jipkkachi/core';
import type { Config } from '../config.ts';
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

/** Retries wait 2, 4, 8… minutes, so that a bad day does not drain the quota. */
export function dueLoad(
  loads: LoadEntry[],
  districts: string[],
  now: Date,
): (OwedLoad & { date: Day }) | undefined {
  if (isQuotaSpent(loads)) return undefined;
  const due = owedLoads(loads, districts, now).find(owed => {
    const tries = loads.filter(
      load =>
        standsFor(load, owed.kind) &&
        owed.districts.every(district => load.districts.includes(district)),
    );
    const pause = Math.min(2 ** tries.length, LONGEST_PAUSE_MINUTES);
    return hasRested(tries.at(-1), pause, now);
  });
  return due && { ...due, date: kstDay(now) };
}

/** What the backfill may spend: nothing until both of today's loads are done. */
export function spareRequests(
  loads: LoadEntry[],
  districts: string[],
  now: Date,
  config: Pick<Config, 'MOLIT_DAILY_QUOTA' | 'MOLIT_QUOTA_RESERVE'>,
): number {
  const bothDone =
    kstTime(now) >= LOAD_KINDS.recent.at &&
    owedLoads(loads, districts, now).length === 0;
  if (!bothDone || isQuotaSpent(loads)) return 0;
  // The feed's own figure where it gave one, and our count where it did not.
  const left = loads.reduce(
    (rest, load) => load.quotaRemaining ?? rest - load.requests,
    config.MOLIT_DAILY_QUOTA,
  );
  return Math.max(0, left - config.MOLIT_QUOTA_RESERVE);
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
