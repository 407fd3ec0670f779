import { expect, test } from 'vitest';
import { marketPriceOf } from '../../../server/src/services/complexes/marketPrice.ts';

const market = (...sales) =>
  marketPriceOf(
    sales.map(([day, priceManwon, direct = false], id) => ({
      id,
      day,
      priceManwon,
      direct,
    })),
  );

test('is the median of the 90 days that end on the date', () => {
  const on = market([-90, 900], [-89, 100], [-30, 200], [-2, 301], [0, 211]);
  // 100, 200, 301, 211: the middle two average 205.5.
  expect(on(0)).toBe(206);
  // 900, 100, 200, 301.
  expect(on(-1)).toBe(251);
  // 900, 100, 200.
  expect(on(-3)).toBe(200);
});

test('takes the latest three when those days have fewer', () => {
  const on = market([-900, 50], [-500, 100], [-300, 300], [-10, 700]);
  expect(on(0)).toBe(300);
  expect(on(-100)).toBe(100);
  expect(on(-400)).toBe(75);
  expect(on(-900)).toBe(50);
});

test('leaves direct deals out unless there are no others', () => {
  const on = market([-400, 60, true], [-300, 100], [-5, 50, true]);
  expect(on(-350)).toBe(60);
  expect(on(0)).toBe(100);
});
