import { addDays, sizeBandOf } from '@jipkkachi/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filing, MAPO, testWorld } from '../support/world.ts';

const MORNINGS = 14;
const DAY_STEPS = [1, 0, 1, 3, 1, 0, 7, 1, 2, 4, 1, 0, 8, 1];

// Few values, so that keys, prices and dates collide.
const row = fc.record({
  dealDate: fc.constantFrom('2026-08-01', '2026-08-02', '2026-08-03'),
  priceManwon: fc.integer({ min: 1, max: 5 }),
  areaM2: fc.constantFrom(59.9, 60, 84.9),
  floor: fc.constantFrom(null, 1),
  states: fc.array(fc.constantFrom('absent', 'absent', 'live', 'cancelled'), {
    minLength: MORNINGS,
    maxLength: MORNINGS,
  }),
});

const keyOf = deal =>
  [
    deal.complexId,
    deal.dealDate,
    deal.priceManwon,
    deal.areaM2,
    deal.floor,
  ].join();

/** The rules, stated plainly. */
function advance(deals, rows, morning, day) {
  for (const key of new Set(rows.map(keyOf))) {
    const twins = rows.filter(other => keyOf(other) === key);
    const states = twins.map(twin => twin.states[morning]);
    const present = states.some(state => state !== 'absent');
    if (!present && !deals.has(key)) continue;
    const deal = deals.get(key) ?? { ...twins[0], filedOn: null };
    deals.set(key, deal);
    if (present) {
      deal.missingSince = undefined;
      deal.live = states.includes('live');
      if (deal.live) deal.filedOn ??= morning === 0 ? deal.dealDate : day;
    } else {
      deal.missingSince ??= day;
      if (day >= addDays(deal.missingSince, 7)) deal.live = false;
    }
  }
}

function recompute(deals) {
  return deals.map(deal => {
    const earlier = deals.filter(
      other =>
        deal.live &&
        other.live &&
        other.complexId === deal.complexId &&
        sizeBandOf(other.areaM2) === sizeBandOf(deal.areaM2) &&
        other.filedOn + other.dealDate < deal.filedOn + deal.dealDate,
    );
    const peak = earlier.length
      ? Math.max(...earlier.map(other => other.priceManwon))
      : null;
    return [
      keyOf(deal),
      deal.live,
      deal.filedOn,
      peak,
      peak !== null && deal.priceManwon > peak,
    ].join();
  });
}

test('any sequence of filings, cancellations and returns gives the records of a plain recomputation', async () => {
  // Each complex is one case, so that a load tries all of them at once.
  const rows = fc
    .sample(fc.array(row, { minLength: 1, maxLength: 10 }), {
      seed: 20260809,
      numRuns: 80,
    })
    .flatMap((series, index) =>
      series.map(changes => filing({ ...changes, complexId: `case-${index}` })),
    );
  const world = await testWorld({ districts: [MAPO] });
  const deals = new Map();
  let day = '2026-08-08';

  for (const [morning, step] of DAY_STEPS.entries()) {
    day = addDays(day, step);
    for (const each of rows) {
      const action = { absent: 'remove', live: 'add', cancelled: 'cancel' }[
        each.states[morning]
      ];
      world.feed[action](each);
    }
    world.setNow(`${day} 07:00`);
    await world.loadQuickly();
    advance(deals, rows, morning, day);

    const stored =
      await world.sql(`select complex_id, deal_date, price_manwon, area_m2, floor,
      not cancelled, filed_on, prev_peak_manwon, is_record from deals`);
    expect(stored.map(deal => Object.values(deal).join()).sort()).toEqual(
      recompute([...deals.values()]).sort(),
    );
  }
});
