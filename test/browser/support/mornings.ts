import { BUNDANG, filing, GANGNAM, testWorld } from '../../support/world.ts';

const daechi = changes =>
  filing({
    district: GANGNAM,
    complexId: '11680-1',
    name: '대치푸른숲',
    dongName: '대치동',
    ...changes,
  });

export const mapoRecord = filing({ priceManwon: 126_000 });

export const bundangDeal = (changes = {}) =>
  filing({
    district: BUNDANG,
    complexId: '41135-1',
    name: '정자느티마을',
    dongName: '정자동',
    priceManwon: 170_000,
    ...changes,
  });

/** Loads these filings on the day, before the morning push is due. */
export async function morning(world, day, ...filings) {
  world.setNow(`${day} 06:40`);
  world.feed.add(...filings);
  await world.load();
}

/**
 * Saturday 2026-08-15 has the first report: five deals in Mapo, one in Gangnam
 * and one in Bundang. Gangnam's and one of Mapo's are records.
 */
export async function saturdayWorld(start = testWorld) {
  const world = await start();
  await morning(
    world,
    '2026-08-14',
    filing({ dealDate: '2025-11-03', floor: 7 }),
    daechi({ dealDate: '2026-03-14', priceManwon: 300_000, floor: 18 }),
    daechi({ dealDate: '2026-01-20', priceManwon: 250_000, areaM2: 76.5 }),
  );
  await morning(
    world,
    '2026-08-15',
    mapoRecord,
    ...[1, 2, 3, 4].map(floor =>
      filing({
        complexId: '11440-2',
        name: '상암하늘공원',
        dongName: '상암동',
        priceManwon: 90_000,
        areaM2: 60,
        floor,
      }),
    ),
    daechi({ priceManwon: 330_000, areaM2: 76.79, floor: 9, direct: true }),
    bundangDeal(),
  );
  return world;
}
