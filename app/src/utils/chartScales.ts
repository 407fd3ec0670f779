import {
  type Day,
  firstDayOf,
  formatPrice,
  monthOf,
  monthsBack,
} from '@jipkkachi/core';

const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240];
const PRICE_MARGIN = 0.1;
/** Keeps a small difference from looking like a cliff. */
const LEAST_PRICE_MARGIN = 0.04;

export interface Position {
  x: number;
  y: number;
}

const monthNumber = (day: Day): number =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

/** At most `most` first days of months, a round number of months apart. */
export function timeTicks(from: Day, to: Day, most: number): Day[] {
  const days = monthsBack(monthOf(to), monthOf(from))
    .map(firstDayOf)
    .filter(day => day >= from)
    .reverse();
  return (
    MONTH_STEPS.map(step =>
      days.filter(day => monthNumber(day) % step === 0),
    ).find(ticks => ticks.length <= most) ?? []
  );
}

export function priceDomain(prices: number[]): [number, number] {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const margin = Math.max(
    (high - low) * PRICE_MARGIN,
    high * LEAST_PRICE_MARGIN,
  );
  return [Math.max(0, low - margin), high + margin];
}

/** "12.5억": an axis has no room for "12억 5,000만". */
export const formatAxisPrice = (manwon: number): string =>
  manwon >= 10_000 ? `${manwon / 10_000}억` : formatPrice(manwon);

/** The item nearest to a touch, if any is within `reach`. */
export function nearestTo<Item>(
  touch: Position,
  items: Item[],
  positionOf: (item: Item) => Position | undefined,
  reach: number,
): Item | undefined {
  let nearest: Item | undefined;
  let least = reach;
  for (const item of items) {
    const at = positionOf(item);
    const distance = at ? Math.hypot(at.x - touch.x, at.y - touch.y) : Infinity;
    if (distance <= least) [nearest, least] = [item, distance];
  }
  return nearest;
}
