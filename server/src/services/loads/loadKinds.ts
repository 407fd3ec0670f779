import type { TimeOfDay } from '@jipkkachi/core';

/** Two months alone would never see 29% of cancellations. */
export const FULL_LOAD_MONTHS = 12;

export type LoadKind = 'full' | 'recent';

/** The second load is there because the feed may not be fresh by the first. */
export const LOAD_KINDS: Record<LoadKind, { at: TimeOfDay; months: number }> = {
  full: { at: '05:00', months: FULL_LOAD_MONTHS },
  recent: { at: '06:30', months: 2 },
};
