import type { DealFilter } from '@jipkkachi/core';

/** Picks the deals `d` of a complex, given `filterValues` as $1 to $3. */
export const IN_FILTER = `d.complex_id = $1 and d.size_band = $2
  and ($3::int is null or (d.area_m2 >= $3::int and d.area_m2 < $3::int + 1))`;

export const filterValues = (
  complexId: string,
  { band, size }: DealFilter,
): unknown[] => [complexId, band, size];
