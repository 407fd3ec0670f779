import { regionDaySchema, regionListSchema } from '@jipkkachi/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  BUNDANG,
  filing,
  GANGNAM,
  MAPO,
  startWorld,
  testWorld,
} from '../../support/world.ts';

const SEOUL = '11000';
const sangam = { complexId: '11440-2', name: '상암하늘공원' };
const daechi = { district: GANGNAM, complexId: '11680-1', name: '대치푸른숲' };
const jeongja = { district: BUNDANG, complexId: '41135-1', name: '정자느티' };

let world;
const get = async path => (await world.call('GET', path)).body;
const dayOf = async (code, date) =>
  regionDaySchema.parse(await get(`/regions/${code}/deals?date=${date}`));
const prices = deals => deals.map(deal => deal.priceManwon);

beforeAll(async () => {
  world = await startWorld();
  const loadOn = day => {
    world.setNow(`${day} 07:00`);
    return world.loadQuickly();
  };
  world.feed.add(filing({ dealDate: '2026-03-14', priceManwon: 120_000 }));
  await loadOn('2026-08-09');

  const withdrawn = filing({ ...sangam, priceManwon: 500_000 });
  world.feed.add(
    withdrawn,
    filing({ priceManwon: 126_000 }),
    filing({ priceManwon: 118_000 }),
    filing({ priceManwon: 90_000, areaM2: 60 }),
    filing({ ...sangam, priceManwon: 150_000, areaM2: 135 }),
    filing({ ...daechi, priceManwon: 470_000, areaM2: 135.01 }),
    // Runs of one price, so that pages break inside a tie.
    ...Array.from({ length: 55 }, (_, index) =>
      filing({ ...jeongja, floor: index, priceManwon: 70_000 + (index % 3) }),
    ),
  );
  await loadOn('2026-08-10');

  const onlyDealOfItsDay = filing({ priceManwon: 111_000 });
  world.feed.add(onlyDealOfItsDay);
  await loadOn('2026-08-11');

  world.feed.cancel(withdrawn);
  world.feed.cancel(onlyDealOfItsDay);
  world.feed.add(
    filing({ priceManwon: 130_000 }),
    filing({ ...daechi, priceManwon: 300_000 }),
  );
  await loadOn('2026-08-12');
  await loadOn('2026-08-13');
});
afterAll(() => world.stop());

describe('GET /regions', () => {
  test("counts the latest report's deals for every district and province", async () => {
    const { date, today, regions } = regionListSchema.parse(
      await get('/regions'),
    );
    expect(date).toBe('2026-08-12');
    expect(today).toEqual({ date: '2026-08-13', state: 'complete' });
    expect(regions).toHaveLength(16 + 256);
    expect(
      regions
        .filter(region => region.dealCount > 0)
        .map(region => [region.code, region.dealCount, region.recordCount]),
    ).toEqual([
      [SEOUL, 2, 1],
      [MAPO, 1, 1],
      [GANGNAM, 1, 0],
    ]);
  });

  test('lists the regions before the first load', async () => {
    const { body } = await (await testWorld()).call('GET', '/regions');
    expect(body).toMatchObject({ date: null, today: { state: 'pending' } });
    expect(body.regions).toHaveLength(16 + 256);
  });
});

describe("a region's day", () => {
  test('has all four bands, dearest first, without history or cancelled deals', async () => {
    const day = await dayOf(MAPO, '2026-08-10');
    expect(
      day.bands.map(band => [
        band.sizeBand,
        band.dealCount,
        prices(band.deals),
      ]),
    ).toEqual([
      ['le60', 1, [90_000]],
      ['60to85', 2, [126_000, 118_000]],
      ['85to135', 1, [150_000]],
      ['gt135', 0, []],
    ]);
  });

  test("has its report's counts", async () => {
    const counts = { dealCount: 5, recordCount: 1 };
    expect(await dayOf(SEOUL, '2026-08-10')).toMatchObject(counts);
    expect(await get(`/reports?region=${SEOUL}&date=2026-08-10`)).toMatchObject(
      counts,
    );
  });

  test('ranks a province by volume, then price, and by price', async () => {
    const { byVolume, byPrice } = await dayOf(SEOUL, '2026-08-10');
    expect(
      byVolume.map(row => [row.dealCount, row.dearestDeal.priceManwon]),
    ).toEqual([
      [3, 126_000],
      [1, 470_000],
      [1, 150_000],
    ]);
    expect(prices(byPrice)).toEqual([
      470_000, 150_000, 126_000, 118_000, 90_000,
    ]);
  });

  test('steps over a day whose deals were all cancelled', async () => {
    expect(await dayOf(MAPO, '2026-08-10')).toMatchObject({
      previousDate: null,
      nextDate: '2026-08-12',
    });
    expect(await dayOf(MAPO, '2026-08-12')).toMatchObject({
      previousDate: '2026-08-10',
      nextDate: null,
    });
  });

  test('is today by default, and if quiet leads to the last day with deals', async () => {
    expect(await get(`/regions/${BUNDANG}/deals`)).toMatchObject({
      date: '2026-08-13',
      dealCount: 0,
      previousDate: '2026-08-10',
    });
  });

  test('pages a band without repeating or skipping a deal', async () => {
    const pages = [(await dayOf(BUNDANG, '2026-08-10')).bands[1]];
    while (pages.at(-1).nextCursor) {
      pages.push(
        await get(
          `/regions/${BUNDANG}/deals/more?date=2026-08-10&band=60to85&cursor=${pages.at(-1).nextCursor}`,
        ),
      );
    }
    const deals = pages.flatMap(page => page.deals);
    expect(pages.map(page => page.deals.length)).toEqual([10, 40, 5]);
    expect(new Set(deals.map(deal => deal.floor)).size).toBe(55);
    expect(prices(deals)).toEqual(prices(deals).toSorted((a, b) => b - a));
  });
});

const MORE = `/regions/${MAPO}/deals/more?date=2026-08-10&band=le60`;

test.each([
  ['/regions/99999/deals', 404],
  ['/regions/00000/deals', 404],
  ['/regions/1144%00/deals', 400],
  [`/regions/${MAPO}/deals?date=2026-02-30`, 400],
  [`/regions/${MAPO}/deals?date=0000-01-01`, 400],
  [MORE, 400],
  [`${MORE}&cursor=%00`, 400],
  [`${MORE}&cursor=999999`, 400],
  [`${MORE}&cursor=${'9'.repeat(30)}`, 400],
])('%s is refused with %i', async (path, status) => {
  expect(await world.call('GET', path)).toEqual({
    status,
    body: { message: expect.any(String) },
  });
});
