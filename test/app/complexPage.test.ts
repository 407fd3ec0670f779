import { describe, expect, test } from 'vitest';
import {
  formatAxisPrice,
  nearestTo,
  priceDomain,
  timeTicks,
} from '../../app/src/utils/chartScales.ts';
import { comparedPeak } from '../../app/src/utils/comparedPeak.ts';
import { estimateWalk } from '../../app/src/utils/estimateWalk.ts';

describe('the peak that a deal is compared with', () => {
  const prevPeak = { priceManwon: 120_000, areaM2: 84.97 };
  const sameSizePeak = { priceManwon: 100_000, areaM2: 74.5 };

  test.each([
    ["is the band's", { prevPeak, sameSizePeak }, null, prevPeak],
    [
      "is the size's once narrowed",
      { prevPeak, sameSizePeak },
      74,
      sameSizePeak,
    ],
    ['can be both', { prevPeak, sameSizePeak: null }, 84, prevPeak],
    [
      "is none for a size's first deal",
      { prevPeak, sameSizePeak: null },
      74,
      null,
    ],
    ['is none for a cancelled deal', { prevPeak, cancelled: true }, null, null],
  ])('%s', (_name, deal, size, peak) => {
    expect(comparedPeak(deal, size)).toBe(peak);
  });
});

test.each([
  ['2026-02-17', ['2026-03-01', '2026-05-01', '2026-07-01']],
  ['2025-08-16', ['2025-10-01', '2026-01-01', '2026-04-01', '2026-07-01']],
  ['2023-08-16', ['2024-01-01', '2025-01-01', '2026-01-01']],
  ['2006-01-02', ['2010-01-01', '2015-01-01', '2020-01-01', '2025-01-01']],
])('a time axis from %s has round ticks', (from, ticks) => {
  expect(timeTicks(from, '2026-08-16', 4)).toEqual(ticks);
});

test('the price axis leaves a margin, also around a single deal', () => {
  expect(priceDomain([100_000, 200_000])).toEqual([90_000, 210_000]);
  expect(priceDomain([100_000])).toEqual([96_000, 104_000]);
  expect([9_500, 10_000, 125_000].map(formatAxisPrice)).toEqual([
    '9,500만',
    '1억',
    '12.5억',
  ]);
});

test('a touch picks the nearest point within reach', () => {
  const points = [
    { x: 50, y: 10 },
    { x: 50, y: 40 },
  ];
  const pick = touch => nearestTo(touch, points, point => point, 44);
  expect(pick({ x: 70, y: 30 })).toBe(points[1]);
  expect(pick({ x: 50, y: 85 })).toBeUndefined();
});

test('a walk is longer than the straight line, and never takes no time', () => {
  expect(estimateWalk(420)).toEqual({ metres: 550, minutes: 9 });
  expect(estimateWalk(0)).toEqual({ metres: 10, minutes: 1 });
});
