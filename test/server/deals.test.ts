import { describe, expect, test } from 'vitest';
import { filing, GANGNAM, MAPO, testWorld } from '../support/world.ts';

/** A world whose first load, on 2026-08-09, saw these filings. */
async function loadedWorld(...filings) {
  const world = await testWorld({ districts: [MAPO, GANGNAM] });
  world.feed.add(...filings);
  await world.loadQuickly();
  return {
    ...world,
    loadOn(day, options) {
      world.setNow(`${day} 07:00`);
      return world.loadQuickly(options);
    },
    async deal(price) {
      const rows = await world.sql(
        'select * from deals where price_manwon = $1',
        [price],
      );
      expect(rows).toHaveLength(1);
      return rows[0];
    },
  };
}

const peak = filing({ dealDate: '2026-03-14', priceManwon: 120_000 });

describe('history or news', () => {
  test('the first load is history, filed on the contract date, with no report', async () => {
    const world = await loadedWorld(peak);
    expect(await world.deal(120_000)).toMatchObject({
      is_news: false,
      filed_on: '2026-03-14',
    });
    expect((await world.call('GET', '/reports')).status).toBe(404);
  });

  test('the first read of a month that has just begun is news, over a year end too', async () => {
    const world = await loadedWorld(peak);
    await world.loadOn('2026-12-31');
    world.feed.add(filing({ dealDate: '2027-01-01', priceManwon: 1 }));
    world.setNow('2027-01-01 05:00');
    await world.loadQuickly();
    expect(await world.deal(1)).toMatchObject({
      is_news: true,
      filed_on: '2027-01-01',
    });
  });

  test('an old month that was falsely empty is history, and news from then on', async () => {
    const world = await loadedWorld(peak);
    world.feed.add(
      filing({ dealDate: '2026-06-02', priceManwon: 1 }),
      filing({ dealDate: '2026-07-02', priceManwon: 2 }),
    );
    await world.loadOn('2026-08-10');
    world.feed.add(filing({ dealDate: '2026-06-03', priceManwon: 3 }));
    await world.loadOn('2026-08-11');
    expect((await world.deal(1)).is_news).toBe(false);
    expect((await world.deal(2)).is_news).toBe(true);
    expect((await world.deal(3)).is_news).toBe(true);
  });

  test('a month that failed in the first load is still history', async () => {
    const world = await testWorld({ districts: [MAPO] });
    world.feed.add(filing({ dealDate: '2026-08-01' }));
    world.feed.intercept = ({ month }) =>
      month === '2026-08' ? { status: 502, body: '' } : undefined;
    await world.loadQuickly();
    world.feed.intercept = undefined;
    world.setNow('2026-08-10 05:00');
    expect((await world.loadQuickly()).deals).toMatchObject({
      news: 0,
      history: 1,
    });
  });
});

describe('rows with one key', () => {
  test('are one deal, live while any row is', async () => {
    const rows = [
      filing({ cancelled: true }),
      filing(),
      filing({ tags: { excluUseAr: '84.9700' } }),
    ];
    const world = await loadedWorld(...rows);
    expect(await world.deal(120_000)).toMatchObject({
      cancelled: false,
      live_rows: 2,
    });
    rows.forEach(row => world.feed.cancel(row));
    await world.loadOn('2026-08-10');
    expect(await world.deal(120_000)).toMatchObject({
      cancelled: true,
      live_rows: 0,
    });
  });

  test('a blank floor is part of the key', async () => {
    const world = await loadedWorld(filing({ floor: null }));
    expect((await world.loadOn('2026-08-10')).deals.news).toBe(0);
    expect(await world.deal(120_000)).toMatchObject({
      floor: null,
      missing_since: null,
    });
  });

  test('a deal first seen cancelled is filed when it first shows live, once', async () => {
    const world = await loadedWorld(filing({ cancelled: true }));
    const refiled = filing();
    world.feed.add(refiled);
    expect((await world.loadOn('2026-08-11')).deals.news).toBe(1);
    world.feed.cancel(refiled);
    await world.loadOn('2026-08-12');
    world.feed.add(refiled);
    expect((await world.loadOn('2026-08-13')).deals).toMatchObject({
      news: 0,
      returned: 1,
    });
    expect(await world.deal(120_000)).toMatchObject({
      filed_on: '2026-08-11',
      cancelled: false,
    });
  });

  test('a load that finds nothing rewrites no deal', async () => {
    const world = await loadedWorld(peak, filing());
    const versions = () =>
      world.sql('select xmin::text from deals order by id');
    const before = await versions();
    await world.loadOn('2026-08-10');
    expect(await versions()).toEqual(before);
  });
});

describe('a row that vanishes', () => {
  const vanishing = filing({ priceManwon: 130_000 });

  test('counts until a read seven days on, and again when it returns', async () => {
    const world = await loadedWorld(peak, vanishing);
    world.feed.remove(vanishing);
    await world.loadOn('2026-08-10');
    await world.loadOn('2026-08-16');
    expect(await world.deal(130_000)).toMatchObject({
      cancelled: false,
      is_record: true,
    });
    expect((await world.loadOn('2026-08-17')).deals.unlisted).toBe(1);
    expect(await world.deal(130_000)).toMatchObject({
      cancelled: true,
      is_record: false,
    });
    world.feed.add(vanishing);
    expect((await world.loadOn('2026-08-18')).deals).toMatchObject({
      news: 0,
      returned: 1,
    });
    expect(await world.deal(130_000)).toMatchObject({
      is_record: true,
      record_withdrawn_on: null,
    });
  });

  test('starts its week again after a return', async () => {
    const world = await loadedWorld(peak, vanishing);
    world.feed.remove(vanishing);
    await world.loadOn('2026-08-10');
    world.feed.add(vanishing);
    await world.loadOn('2026-08-12');
    world.feed.remove(vanishing);
    await world.loadOn('2026-08-13');
    await world.loadOn('2026-08-19');
    expect((await world.deal(130_000)).cancelled).toBe(false);
  });

  test('is not missing when its whole district answers empty', async () => {
    const world = await loadedWorld(peak);
    world.feed.remove(peak);
    await world.loadOn('2026-08-10');
    await world.loadOn('2026-08-20');
    expect(await world.deal(120_000)).toMatchObject({
      cancelled: false,
      missing_since: null,
    });
    const warned = world.logs.filter(
      line => line.msg === 'district went empty',
    );
    expect(warned.map(line => line.district)).toEqual([MAPO, MAPO]);
  });

  test('is not missing when its month could not be read', async () => {
    const world = await loadedWorld(peak, vanishing);
    world.feed.intercept = ({ month }) =>
      month === '2026-07' ? { status: 500, body: '' } : undefined;
    await world.loadOn('2026-08-10');
    expect((await world.deal(130_000)).missing_since).toBeNull();
  });
});

describe('a complex', () => {
  test('keeps its deals through a rename', async () => {
    const world = await loadedWorld(peak);
    world.feed.remove(peak);
    world.feed.add({ ...peak, name: `A&B "Ⅲ" \\ '); --` });
    expect((await world.loadOn('2026-08-10')).deals.news).toBe(0);
    expect(await world.sql('select name from complexes')).toEqual([
      { name: `A&B "Ⅲ" \\ '); --` },
    ]);
  });

  const homes = world =>
    world.sql(`select region_code from complexes where id = '11440-1'
      union select region_code from deals where complex_id = '11440-1'`);
  const orders = [
    [MAPO, GANGNAM],
    [GANGNAM, MAPO],
  ];

  test.each(orders)(
    'stays where it is while both districts return it (%s first)',
    async (...order) => {
      const world = await loadedWorld(peak);
      const news = filing({ priceManwon: 99_000 });
      world.feed.add(
        news,
        { ...news, district: GANGNAM },
        { ...peak, district: GANGNAM },
      );
      for (const district of order)
        await world.loadOn('2026-08-10', { districts: [district] });
      expect(await homes(world)).toEqual([{ region_code: MAPO }]);
      expect((await world.call('GET', '/reports')).body.dealCount).toBe(1);
    },
  );

  describe.each([
    [
      'a district that goes on',
      [filing({ complexId: 'other', priceManwon: 5 })],
    ],
    ['a retired district', []],
  ])('that leaves %s', (_name, others) => {
    test.each(orders)(
      'moves with all its deals, and is no news (%s first)',
      async (...order) => {
        const old = filing({ dealDate: '2025-01-05', priceManwon: 90_000 });
        const news = filing({ priceManwon: 99_000 });
        const world = await loadedWorld(peak, old, ...others);
        await world.loadQuickly({ monthCount: 24 });
        world.feed.add(news);
        await world.loadOn('2026-08-10');
        for (const row of [peak, old, news]) {
          world.feed.remove(row);
          world.feed.add({ ...row, district: GANGNAM });
        }
        for (const district of order) {
          expect(
            (await world.loadOn('2026-08-11', { districts: [district] })).deals
              .news,
          ).toBe(0);
        }
        expect(await homes(world)).toEqual([{ region_code: GANGNAM }]);
        await world.loadOn('2026-08-25');
        expect(await world.sql('select id from deals where cancelled')).toEqual(
          [],
        );
        expect(
          (await world.call('GET', `/reports?region=${GANGNAM}`)).body,
        ).toMatchObject({ date: '2026-08-10', dealCount: 1 });
      },
    );
  });
});
