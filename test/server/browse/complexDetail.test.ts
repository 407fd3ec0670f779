import { addDays, complexDetailSchema } from '@jipkkachi/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { filing, MAPO, startWorld } from '../../support/world.ts';

const HANBIT = '/complexes/11440-1';

let world;
const get = async path => (await world.call('GET', path)).body;
const open = async path => complexDetailSchema.parse(await get(path));
const prices = deals => deals.map(deal => deal.priceManwon);
const idOf = async price =>
  (await world.sql('select id from deals where price_manwon = $1', [price]))[0]
    .id;

beforeAll(async () => {
  world = await startWorld({ districts: [MAPO] });
  world.feed.add(
    filing({ dealDate: '2025-10-01', priceManwon: 100_000, areaM2: 74.5 }),
    filing({ dealDate: '2026-03-14', priceManwon: 120_000, floor: 18 }),
    filing({ dealDate: '2026-06-30', priceManwon: 129_000, cancelled: true }),
    filing({ dealDate: '2026-07-11', priceManwon: 70_000, direct: true }),
    filing({ dealDate: '2026-08-05', priceManwon: 90_000, areaM2: 59.9 }),
    filing({ complexId: 'gone', priceManwon: 5_000, cancelled: true }),
  );
  await world.loadQuickly();
  world.setNow('2026-08-10 07:00');
  world.feed.add(filing({ priceManwon: 126_000, areaM2: 74.9 }));
  await world.loadQuickly();
});
afterAll(() => world.stop());

test('opens on the last filed live deal, with the evidence that its card has', async () => {
  const page = await open(HANBIT);
  expect(page).toMatchObject({
    name: '마포한빛타운',
    yearBuilt: 2004,
    units: null,
    historySince: '2025-10',
    bands: [
      { sizeBand: 'le60', sizes: [59] },
      { sizeBand: '60to85', sizes: [74, 84] },
    ],
    filter: { band: '60to85', size: null },
    focus: {
      priceManwon: 126_000,
      isRecord: true,
      prevPeak: { priceManwon: 120_000, dealDate: '2026-03-14', floor: 18 },
      sameSizePeak: { priceManwon: 100_000, areaM2: 74.5 },
    },
  });
  expect((await get('/reports')).topRecords).toEqual([page.focus]);
});

test('lists every deal by contract date, and draws the live ones', async () => {
  const { deals, nextCursor, charts } = await open(HANBIT);
  expect(prices(deals)).toEqual([126_000, 70_000, 129_000, 120_000, 100_000]);
  expect(nextCursor).toBeNull();
  expect(prices(charts.all.points)).toEqual([
    100_000, 120_000, 70_000, 126_000,
  ]);
  expect([charts.all.median[0], charts.all.median.at(-1)]).toEqual([
    { date: '2025-10-01', priceManwon: 100_000 },
    // The latest three that are not direct: 100,000, 120,000 and 126,000.
    { date: '2026-08-10', priceManwon: 120_000 },
  ]);
});

test("opens on a tapped deal's band", async () => {
  expect(await open(`${HANBIT}?dealId=${await idOf(90_000)}`)).toMatchObject({
    filter: { band: 'le60', size: null },
    focus: { priceManwon: 90_000, prevPeak: null },
    deals: [{ priceManwon: 90_000 }],
  });
});

test('opens on a cancelled deal, marked so', async () => {
  const { focus } = await open(`${HANBIT}?dealId=${await idOf(129_000)}`);
  expect(focus).toMatchObject({ priceManwon: 129_000, cancelled: true });
});

test('keeps the tapped deal only while the filter has it', async () => {
  const tapped = `${HANBIT}?dealId=${await idOf(100_000)}&band=60to85`;
  const own = await open(`${tapped}&size=74`);
  expect(own.focus.priceManwon).toBe(100_000);
  expect(prices(own.deals)).toEqual([126_000, 100_000]);
  expect((await open(`${tapped}&size=84`)).focus.priceManwon).toBe(70_000);
});

test("ignores another complex's deal", async () => {
  const { focus } = await open(`${HANBIT}?dealId=${await idOf(5_000)}`);
  expect(focus.priceManwon).toBe(126_000);
});

test('a complex with only a cancelled deal lists it, with no price', async () => {
  expect(await open('/complexes/gone')).toMatchObject({
    focus: null,
    deals: [{ priceManwon: 5_000, cancelled: true }],
    charts: { all: { dealCount: 0, points: [], median: [] } },
  });
});

test.each([
  ['/complexes/nowhere', 404],
  ['/complexes/nowhere/deals?band=le60&cursor=1', 404],
  ['/complexes/a%00b', 400],
  ['/complexes/%E0%A4', 400],
  [`${HANBIT}?dealId=${'9'.repeat(19)}`, 400],
  [`${HANBIT}?band=huge`, 400],
  [`${HANBIT}?size=84`, 400],
  [`${HANBIT}?band=le60&size=1e12`, 400],
  [`${HANBIT}/deals?band=le60&cursor=abc`, 400],
])('%s is refused with %i', async (path, status) => {
  expect(await world.call('GET', path)).toEqual({
    status,
    body: { message: expect.any(String) },
  });
});

describe('a complex with 15,000 deals', () => {
  const LARGEST = '/complexes/largest';

  // Three deals a day, each one 만원 dearer than the last, up to 315,000 on
  // 2026-08-10; and amid them one freak high and one freak low.
  beforeAll(() =>
    world.sql(`
      insert into complexes (id, name, region_code, dong_name)
      values ('largest', '올림픽파크포레온', '${MAPO}', '둔촌동');
      insert into deals (complex_id, region_code, deal_date, filed_on,
        price_manwon, area_m2, size_band, floor, live_rows, is_news, direct,
        cancelled)
      select 'largest', '${MAPO}', day, day,
        case n when 7000 then 900000 when 7003 then 1000 else 315000 - n end,
        84.9912, '60to85', 20, 1, false, false, false
      from generate_series(14999, 0, -1) n,
        lateral (select date '2026-08-10' - n / 3) dated (day)`),
  );

  test('is under 100 KB, and keeps the high, the low and the tapped deal', async () => {
    const page = await get(`${LARGEST}?dealId=${await idOf(309_998)}`);
    expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(100_000);
    expect(page.charts.all.dealCount).toBe(15_000);
    expect(prices(page.charts.all.points)).toEqual(
      expect.arrayContaining([900_000, 1_000, 309_998]),
    );
  });

  test('takes the median from all deals, also from before the range', async () => {
    const { dealCount, median } = (await open(LARGEST)).charts['1y'];
    expect(dealCount).toBe(366 * 3);
    // 270 deals in 90 days, so the middle lies 134.5 below the newest.
    expect([median[0], median.at(-1)]).toEqual([
      { date: '2025-08-10', priceManwon: 315_000 - 365 * 3 - 134 },
      { date: '2026-08-10', priceManwon: 315_000 - 134 },
    ]);
  });

  test('pages on from the middle of a day', async () => {
    const first = await open(LARGEST);
    const next = await get(
      `${LARGEST}/deals?band=60to85&size=84&cursor=${first.nextCursor}`,
    );
    expect(
      [...first.deals, ...next.deals].map(deal => [
        deal.dealDate,
        deal.priceManwon,
      ]),
    ).toEqual(
      Array.from({ length: 50 }, (_, n) => [
        addDays('2026-08-10', -Math.floor(n / 3)),
        315_000 - n,
      ]),
    );
  });
});
