import { addDays, noReportSchema, reportSchema } from '@jipkkachi/core';
import { describe, expect, test, vi } from 'vitest';
import { backfill } from '../../server/src/services/loads/backfill.ts';
import { BUNDANG, filing, GANGNAM, MAPO, testWorld } from '../support/world.ts';

/** History on 2026-08-09, then these filings as the news of 08-10. */
async function morning(history, news) {
  const world = await testWorld();
  world.feed.add(...history);
  await world.loadQuickly();
  world.feed.add(...news);
  world.setNow('2026-08-10 07:00');
  await world.load();
  const report = async (query = '') =>
    reportSchema.parse((await world.call('GET', `/reports?${query}`)).body);
  return { ...world, report };
}

const peak = filing({
  dealDate: '2026-03-14',
  priceManwon: 120_000,
  floor: 18,
});

describe('records', () => {
  test('need an earlier, strictly lower price in the same band', async () => {
    const { report } = await morning(
      [peak],
      [
        filing(),
        filing({ areaM2: 85.01, priceManwon: 200_000 }),
        filing({ complexId: 'new', priceManwon: 300_000 }),
      ],
    );
    expect(await report()).toMatchObject({
      dealCount: 3,
      recordCount: 0,
      topRecords: [],
    });
  });

  test('filed and signed on one day do not see each other, and only the dearest is listed', async () => {
    const { report } = await morning(
      [peak],
      [filing({ priceManwon: 121_000 }), filing({ priceManwon: 126_000 })],
    );
    expect(await report()).toMatchObject({
      recordCount: 2,
      topRecords: [{ priceManwon: 126_000, prevPeakManwon: 120_000 }],
    });
  });

  test('are ten at most, by price and then by gain', async () => {
    const ids = [...'abcdefghijkl'];
    const { report } = await morning(
      ids.map((complexId, index) => ({
        ...peak,
        complexId,
        priceManwon: 1000 - index,
      })),
      ids.map(complexId =>
        filing({ complexId, priceManwon: complexId === 'a' ? 3000 : 2000 }),
      ),
    );
    expect(
      (await report()).topRecords.map(deal => deal.complexId).join(''),
    ).toBe('alkjihgfed');
  });

  test('carry the earlier peak, and their own size’s where that was another size', async () => {
    const sameSize = filing({
      dealDate: '2025-11-02',
      areaM2: 74.1,
      priceManwon: 100_000,
      floor: 3,
    });
    const { report } = await morning(
      [peak, sameSize],
      [filing({ areaM2: 74.9, priceManwon: 126_000 })],
    );
    expect((await report()).topRecords[0]).toMatchObject({
      prevPeak: {
        priceManwon: 120_000,
        dealDate: '2026-03-14',
        floor: 18,
        areaM2: 84.97,
      },
      sameSizePeak: {
        priceManwon: 100_000,
        dealDate: '2025-11-02',
        floor: 3,
        areaM2: 74.1,
      },
      historySince: '2025-11',
      historyComplete: false,
    });
  });

  test('that are cancelled leave their report, pass the peak on and are listed as corrections', async () => {
    const record = filing({ priceManwon: 130_000 });
    const world = await morning(
      [peak],
      [record, filing({ dealDate: '2026-07-29', priceManwon: 125_000 })],
    );
    world.feed.cancel(record);
    world.setNow('2026-08-11 07:00');
    await world.load();
    const correction = {
      priceManwon: 130_000,
      withdrawnOn: '2026-08-11',
      unlisted: false,
    };
    expect(await world.report()).toMatchObject({
      date: '2026-08-10',
      dealCount: 1,
      topRecords: [{ priceManwon: 125_000, prevPeakManwon: 120_000 }],
      temperatureInputs: { weekDeals: 2 },
      corrections: [correction],
    });

    for (const [day, priceManwon] of [
      ['12', 1],
      ['13', 2],
    ]) {
      world.feed.add(filing({ priceManwon }));
      world.setNow(`2026-08-${day} 07:00`);
      await world.load();
    }
    expect((await world.report('date=2026-08-10')).corrections).toEqual([]);
    expect(await world.report('date=2026-08-12')).toMatchObject({
      corrections: [correction],
      previousDate: '2026-08-10',
      nextDate: '2026-08-13',
    });
    expect((await world.report()).corrections).toEqual([]);
  });

  test('fall when the backfill finds a higher price, and claim no month beyond a gap', async () => {
    const older = ['2021-10-05', '2024-02-01'].map(dealDate =>
      filing({ dealDate, priceManwon: 140_000 }),
    );
    const world = await morning(
      [peak, ...older],
      [filing({ priceManwon: 126_000 })],
    );
    const options = { from: '2021-01', districts: [MAPO] };
    world.feed.intercept = ({ month }) =>
      month === '2023-05' ? { body: '' } : undefined;
    expect((await backfill(world.context, options)).failed).toBe(true);
    await world.settle();
    expect(await world.report()).toMatchObject({
      recordCount: 0,
      temperature: 100,
      historySince: '2024-02',
    });

    world.feed.intercept = undefined;
    expect(await backfill(world.context, options)).toMatchObject({
      failed: false,
      requests: 1,
    });
    await world.load();
    expect(await world.report()).toMatchObject({
      temperature: 100,
      historySince: '2021-10',
    });
  });
});

test('the table has a median per district, and per 동 in a district’s report', async () => {
  const { report } = await morning(
    [],
    [
      // 333⅓ and 667⅔ average exactly 500.5.
      filing({ areaM2: 60, priceManwon: 20_000 }),
      filing({
        areaM2: 60,
        priceManwon: 40_060,
        complexId: 'b',
        dongName: '아현동',
      }),
      ...[100, 200, 9000].map(perM2 =>
        filing({
          district: BUNDANG,
          complexId: 'c',
          areaM2: 50,
          priceManwon: perM2 * 50,
        }),
      ),
    ],
  );
  expect((await report()).bySigungu).toEqual([
    {
      regionCode: BUNDANG,
      dealCount: 3,
      medianManwonPerM2: 200,
      recordCount: 0,
    },
    { regionCode: MAPO, dealCount: 2, medianManwonPerM2: 501, recordCount: 0 },
  ]);
  expect(await report('region=11000')).toMatchObject({
    dealCount: 2,
    byDong: [],
  });
  expect((await report(`region=${MAPO}`)).byDong).toMatchObject([
    { dongName: '아현동', medianManwonPerM2: 668 },
    { dongName: '염리동', medianManwonPerM2: 333 },
  ]);
});

test('the temperature over six weeks follows the formula', async () => {
  const world = await testWorld({ now: '2026-07-01 07:00', districts: [MAPO] });
  world.feed.add({ ...peak, priceManwon: 1000 });
  await world.loadQuickly();
  const weeks = [
    { deals: 40, records: 2, temperature: 60, provisional: true }, // 50 + 0 + 2 × 5
    { deals: 20, records: 0, temperature: 38, provisional: true }, // 50 + 25 × (20/40 − 1) = 37.5
    { deals: 60, records: 3, temperature: 85, provisional: true }, // 50 + 25 × (60/30 − 1) + 10
    { deals: 8, records: 0, temperature: 30, provisional: true }, // 50 + 25 × (8/40 − 1)
    { deals: 48, records: 1, temperature: 67, provisional: false }, // 50 + 25 × (48/32 − 1) + 4.17
    { deals: 17, records: 1, temperature: 49, provisional: true }, // 50 + 25 × (17/34 − 1) + 11.76
  ];
  for (const [week, { deals, records }] of weeks.entries()) {
    // On each week's first and last day, where a window that is off by one shows.
    for (const [offset, from, to] of [
      [1, 0, 5],
      [7, 5, deals],
    ]) {
      const day = addDays('2026-07-01', 7 * week + offset);
      for (let floor = from; floor < to; floor += 1) {
        world.feed.add(
          filing({
            dealDate: day,
            floor,
            priceManwon: floor < records ? 2000 + week : 500,
          }),
        );
      }
      world.setNow(`${day} 07:00`);
      await world.loadQuickly();
    }
  }
  for (const [week, { temperature, provisional }] of weeks.entries()) {
    const date = addDays('2026-07-08', 7 * week);
    expect(
      (await world.call('GET', `/reports?date=${date}`)).body,
    ).toMatchObject({ date, temperature, provisional });
  }
});

test('not loaded yet, partial and nothing filed are told apart', async () => {
  const world = await morning([peak], [filing()]);
  const stateOf = async region =>
    (await world.call('GET', `/reports?region=${region}`)).body.today.state;
  expect(
    noReportSchema.parse(
      (await world.call('GET', `/reports?region=${BUNDANG}`)).body,
    ).today.state,
  ).toBe('complete');

  world.setNow('2026-08-11 04:00');
  expect(await stateOf('11000')).toBe('pending');
  world.setNow('2026-08-11 05:00');
  world.feed.intercept = ({ district }) =>
    district === GANGNAM ? { body: '' } : undefined;
  await world.load();
  expect([await stateOf('11000'), await stateOf(MAPO)]).toEqual([
    'partial',
    'pending',
  ]);

  world.feed.intercept = undefined;
  world.setNow('2026-08-11 06:30');
  await world.load({ kind: 'recent' });
  expect([await stateOf('11000'), await stateOf(MAPO)]).toEqual([
    'partial',
    'complete',
  ]);
  await world.load({ districts: [GANGNAM] });
  expect(await world.report('region=11000')).toMatchObject({
    date: '2026-08-10',
    today: { date: '2026-08-11', state: 'complete' },
  });
});

test('reports are compressed, carry an ETag and cost no query each', async () => {
  const world = await morning([peak], [filing()]);
  const first = await fetch(`${world.url}/reports`);
  expect(first.headers.get('Content-Encoding')).toBe('gzip');
  const transactions = vi.spyOn(world.context.db, 'transaction');
  const revalidate = () =>
    fetch(`${world.url}/reports`, {
      headers: { 'If-None-Match': first.headers.get('ETag') },
    });
  expect((await revalidate()).status).toBe(304);
  expect(transactions).not.toHaveBeenCalled();

  world.feed.add(filing({ floor: 1 }));
  await world.load();
  expect(await (await revalidate()).json()).toMatchObject({ dealCount: 2 });
});
