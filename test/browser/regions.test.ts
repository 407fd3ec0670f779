import { afterAll, beforeAll, expect, test } from 'vitest';
import { BUNDANG, filing, GANGNAM, startWorld } from '../support/world.ts';
import { openApp } from './support/openApp.ts';

const sangam = {
  complexId: '11440-2',
  name: '상암하늘공원',
  dongName: '상암동',
};
const daechi = {
  district: GANGNAM,
  complexId: '11680-1',
  name: '현대',
  dongName: '대치동',
  yearBuilt: 1999,
};
const seohyeon = {
  district: BUNDANG,
  complexId: '41135-1',
  name: '현대',
  dongName: '서현동',
};

let world;

beforeAll(async () => {
  world = await startWorld();
  world.feed.add(filing({ dealDate: '2026-03-14', priceManwon: 120_000 }));
  await world.loadQuickly();

  world.setNow('2026-08-10 07:00');
  world.feed.add(filing({ ...daechi, priceManwon: 300_000 }));
  await world.loadQuickly();

  world.setNow('2026-08-12 07:00');
  world.feed.add(
    filing({ priceManwon: 126_000 }),
    filing({ priceManwon: 90_000, areaM2: 59.9 }),
    filing({ priceManwon: 150_000, areaM2: 114.5 }),
    filing({ ...sangam, priceManwon: 210_000, areaM2: 140 }),
    ...Array.from({ length: 14 }, (_, index) =>
      filing({ ...seohyeon, priceManwon: 70_001 + index }),
    ),
  );
  await world.loadQuickly();
});
afterAll(() => world.stop());

async function openRegions(options = {}) {
  const app = await openApp(world, options);
  await app.openTab('Regions');
  return app;
}

test('acceptance 10: a county groups its deals into four size bands, and the rankings toggle', async () => {
  const app = await openRegions({ viewport: { width: 390, height: 1400 } });
  await app.tap(/^Seoul\s*4 deals\s*1 record high/);
  await app.tap(/^Mapo-gu/);

  const { page } = app;
  const headingsAndDeals = page.getByRole('heading').or(app.button(/Net/));
  await expect
    .poll(() => headingsAndDeals.allInnerTexts())
    .toEqual([
      'Mapo-gu',
      '≤60㎡',
      expect.stringContaining('59.9㎡'),
      '60–85㎡',
      expect.stringContaining('84.97㎡'),
      '85–135㎡',
      expect.stringContaining('114.5㎡'),
      '>135㎡',
      expect.stringContaining('140㎡'),
    ]);

  const leader = () =>
    page.getByRole('tabpanel').getByRole('button').first().innerText();
  expect(await leader()).toMatch(/마포한빛타운.*3 deals/s);
  await page.getByRole('tab', { name: 'By price' }).click();
  await expect.poll(leader).toMatch(/상암하늘공원.*21억/s);
  await page.getByRole('tab', { name: 'By volume' }).click();
  await expect.poll(leader).toMatch(/마포한빛타운.*3 deals/s);

  await app.tap(/3 deals/);
  expect(await page.getByTestId('focus-deal').innerText()).toContain('15억');
});

test('a whole province steps back to its previous day with deals', async () => {
  const app = await openRegions();
  await app.tap(/^Seoul/);
  await app.tap(/^All of Seoul/);
  await app.sees('Mapo-gu 상암동');
  await app.tap('Previous day, Mon, Aug 10');
  await app.sees('Gangnam-gu 대치동');
  await app.seesNo('Mapo-gu 상암동');
});

test('a quiet day leads to the last day with deals', async () => {
  const app = await openRegions({ language: 'ko' });
  await app.tap(/^서울특별시/);
  await app.tap(/^강남구\s*거래 없음/);
  await app.sees('8월 12일에 공개된 거래가 없어요');
  await app.tap('8월 10일 거래 보기');
  await app.sees('30억');
});

test('a long band loads its next page, after a failure too', async () => {
  const app = await openRegions({ viewport: { width: 390, height: 2000 } });
  await app.tap(/^Gyeonggi/);
  await app.tap(/^All of Gyeonggi/);
  await app.page.route(/deals\/more/, route => route.abort());
  await app.tap('Show more (4 left)');
  await app.sees("Couldn't load more");
  await app.page.unrouteAll();
  await app.tap("Couldn't load more");
  await app.sees('7억 1만');
  expect(await app.button(/Net/).count()).toBe(14);
});

test('search needs two characters, and tells namesakes apart', async () => {
  const app = await openRegions();
  const field = app.page.getByRole('searchbox');
  await field.fill('현');
  await app.sees('Type at least two characters.');
  await field.fill('없는단지');
  await app.sees('No complex matches');
  await app.tap('Clear the search');
  await app.sees('Provinces');
  expect(await field.inputValue()).toBe('');

  await field.fill('현대');
  await app.sees(/서현동 520, .*Bundang-gu.*2004/);
  await app.tap(/대치동 520, Gangnam-gu, Seoul.*1999/);
  await app.sees('30억');
});

test('results arrive without breaking the syllable being typed', async () => {
  const app = await openRegions({ language: 'ko' });
  const field = app.page.getByRole('searchbox');
  const keyboard = await app.context.newCDPSession(app.page);
  const compose = text =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: 1,
      selectionEnd: 1,
    });
  await field.fill('상');
  await compose('ㅇ');
  await compose('아');
  await app.sees('상암하늘공원');
  await compose('암');
  expect(await field.inputValue()).toBe('상암');
});

test('a slow reply never replaces a newer one', async () => {
  const app = await openRegions();
  const field = app.page.getByRole('searchbox');
  const held = [];
  await app.page.route(
    url => url.searchParams.get('q') === '현대',
    route => void held.push(route),
  );
  await field.fill('현대');
  await expect.poll(() => held).toHaveLength(1);
  await field.fill('상암');
  await app.sees('상암하늘공원');

  await held[0].continue();
  await (await held[0].request().response())?.finished();
  await app.page.evaluate(() => new Promise(requestIdleCallback));
  expect(await app.button(/Built/).allInnerTexts()).toEqual([
    expect.stringContaining('상암하늘공원'),
  ]);
});

test('offline, the saved list shows and search says that it cannot work', async () => {
  const app = await openRegions();
  await app.sees('Provinces');
  await app.setOffline(true);
  await app.restart();
  await app.openTab('Regions');
  await app.sees('Last updated Aug 12 07:00');
  await app.sees('14 deals');
  await app.page.getByRole('searchbox').fill('현대');
  await app.sees('Search needs a connection');
});
