import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD` in Korea. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** `HH:mm` in Korea. */
export type TimeOfDay = string;
export type Clock = () => Date;

const KST_OFFSET_MS = 9 * 60 * 60 * 1000;

// A fixed shift: Korea has no summer time, and dayjs's timezone plugin is
// wrong on Hermes.
const inKorea = (instant: Date | string): string =>
  new Date(new Date(instant).getTime() + KST_OFFSET_MS).toISOString();

export const systemClock: Clock = () => new Date();

export const kstDay = (instant: Date | string): Day =>
  inKorea(instant).slice(0, 10);

export const kstTime = (instant: Date | string): TimeOfDay =>
  inKorea(instant).slice(11, 16);

export const kstInstant = (day: Day, time: TimeOfDay): Date =>
  new Date(`${day}T${time}:00+09:00`);

export const formatDay = (day: Day, template: string): string =>
  dayjs.utc(day).format(template);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dayjs.utc(day).day();

export const addDays = (day: Day, count: number): Day =>
  dayjs.utc(day).add(count, 'day').format('YYYY-MM-DD');

export const daysBetween = (from: Day, to: Day): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const firstDayOf = (month: Month): Day => `${month}-01`;

export const addMonths = (month: Month, count: number): Month =>
  dayjs.utc(firstDayOf(month)).add(count, 'month').format('YYYY-MM');

/** Every month from `newest` back to `oldest`, both included. */
export function monthsBack(newest: Month, oldest: Month): Month[] {
  const months: Month[] = [];
  for (let month = newest; month >= oldest; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}
