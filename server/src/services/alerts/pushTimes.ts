import {
  addDays,
  kstDay,
  kstInstant,
  kstTime,
  type Day,
  type DeviceSettings,
  type TimeOfDay,
} from '@jipkkachi/core';

export type QuietHours = Pick<DeviceSettings, 'quietStart' | 'quietEnd'>;

const NIGHT_START = '22:00';
export const MORNING = '07:00';

/** Includes `start` and excludes `end`, which may lie past midnight. */
const isBetween = (
  time: TimeOfDay,
  start: TimeOfDay,
  end: TimeOfDay,
): boolean =>
  start <= end ? start <= time && time < end : start <= time || time < end;

export const isNight = (now: Date): boolean =>
  isBetween(kstTime(now), NIGHT_START, MORNING);

/** When the quiet hours that `now` lies in end; null outside them. */
export function quietUntil(
  { quietStart, quietEnd }: QuietHours,
  now: Date,
): Date | null {
  if (!quietStart || !quietEnd) return null;
  const time = kstTime(now);
  if (!isBetween(time, quietStart, quietEnd)) return null;
  return kstInstant(addDays(kstDay(now), time < quietEnd ? 0 : 1), quietEnd);
}

/** The day whose morning push may go at `now`; null before 07:00. */
export const morningPushDay = (now: Date): Day | null =>
  kstTime(now) >= MORNING ? kstDay(now) : null;
