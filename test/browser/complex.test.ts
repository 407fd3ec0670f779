import { addDays } from '@jipkkachi/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { filing, MAPO, startWorld } from '../support/world.ts';
import { openApp } from './support/openApp.ts';

let world;

beforeAll(async () => {
  world = await startWorld({ districts: [MAPO] });
  world.feed.add(
    filing({ dealDate: '2025-10-01', priceManwon: 100_000, areaM2: 74.5 }),
    filing({ dealDate: '2026-03-14', priceManwon: 120_000, floor: 18 }),
    filing({ dealDate: '2026-03-14', priceManwon: 104_000, floor: 1 }),
    filing({ dealDate: '2026-06-30', priceManwon: 129_000, cancelled: true }),
    filing({ dealDate: '2026-07-11', priceManwon: 88_000, direct: true }),
    ...Array.from({ length: 14 }, (_, index) =>
      filing({
        dealDate: addDays('2026-01-01', index),
        priceManwon: 70_001 + index,
        areaM2: 59.9,
      }),
    ),
  );
  await world.loadQuickly();
  world.setNow('2026-08-10 07:00');
  world.feed.add(filing({ priceManwon: 126_000, areaM2: 74.9 }));
  await world.loadQuickly();
});
afterAll(() => world.stop());

/** Opens the page from the report's record card. */
async function openComplex() {
  const app = await openApp(world, { viewport: { width: 390, height: 1100 } });
  await app.tap(/마포한빛타운.*▲ 6,000만 · 5.0%/);
  const { page } = app;
  return {
    ...app,
    chart: page.getByRole('img', { name: 'Price chart' }),
    pick: name => page.getByRole('radio', { name, exact: true }).click(),
    focusShows: pattern =>
      expect
        .poll(() => page.getByTestId('focus-deal').innerText())
        .toMatch(pattern),
  };
}

test("agrees with the card, and narrowed to one size compares with that size's peak", async () => {
  const app = await openComplex();
  await app.focusShows(/Record.*12억 6,000만.*▲ 6,000만 · 5.0%/s);
  await app.chart.getByText('Previous peak 12억').waitFor();

  await app.pick('74㎡');
  await app.focusShows(/Record.*74㎡ peak\s*▲ 2억 6,000만 · 26.0%/s);
  await app.chart.getByText('Same-size peak 10억').waitFor();

  await app.pick('≤60㎡');
  await app.focusShows(/Last filed.*7억 14만/s);
});

test('shows a dash for every missing fact, and the facts once they come', async () => {
  const app = await openComplex();
  await app.sees('Built 2004 · 22 years old');
  for (const fact of [
    'Units',
    'Builder',
    'Nearby stations',
    'Nearby schools',
    'School district',
    'Heating',
    'Parking per unit',
    'Fee per ㎡',
  ]) {
    await app.sees(new RegExp(`^${fact}\\s*—$`));
  }

  const place = {
    distanceM: 420,
    lines: [],
    schoolLevel: null,
    schoolDistrict: null,
  };
  const facts = {
    units: 1248,
    heating: '지역난방',
    feePerM2: 1235,
    feeMonth: '2026-05',
    pois: [
      { ...place, kind: 'subway', name: '이대역', lines: ['2호선'] },
      {
        ...place,
        kind: 'school',
        name: '한서초등학교',
        schoolLevel: 'elementary',
        schoolDistrict: '한서초통학구역',
      },
    ],
    schoolDistricts: [{ level: 'elementary', name: '한서초통학구역' }],
  };
  const { body } = await world.call('GET', '/complexes/11440-1');
  await app.page.route(/api\/complexes/, route =>
    route.fulfill({ json: { ...body, ...facts } }),
  );
  await app.pick('74㎡');
  await app.sees('1,248 units');
  await app.sees(/이대역\s*2호선\s*About 9 min\s*~550 m walk/);
  await app.sees(/한서초등학교\s*In district/);
  await app.sees(/한서초통학구역\s*Elementary school district/);
  await app.sees(/Heating\s*District.*₩1,235/);
});

test('the chart has a true time axis, a text alternative, and points that a thumb can hit', async () => {
  const app = await openComplex();
  expect(await app.chart.getAttribute('aria-label')).toBe(
    'Price chart, Oct 1, 2025 to Aug 10. 5 deals, lowest 8억 8,000만, highest 12억 6,000만. ' +
      'The market price went from 10억 to 12억.',
  );
  const dots = await app.chart.locator('circle').all();
  const centres = await Promise.all(
    dots.map(async dot => {
      const { x, y, width, height } = await dot.boundingBox();
      return { x: x + width / 2, y: y + height / 2 };
    }),
  );
  const [october, marchHigh, marchLow, , july] = centres.sort(
    (a, b) => Math.round(a.x - b.x) || a.y - b.y,
  );
  // March 14 is 164 of the 300 days from October 1 to July 28.
  expect((marchLow.x - october.x) / (july.x - october.x)).toBeCloseTo(
    164 / 300,
  );

  const touched = () => app.page.getByTestId('touched-deal').innerText();
  await app.page.mouse.click(marchHigh.x + 15, marchHigh.y - 10);
  await expect.poll(touched).toMatch(/12억.*Mar 14, 2026.*18F/s);
  await app.page.mouse.click(marchLow.x - 15, marchLow.y + 10);
  await expect.poll(touched).toMatch(/10억 4,000만.*Mar 14, 2026.* 1F/s);

  await app.page.getByTestId('touched-deal').click();
  await app.focusShows(/10억 4,000만.*▲ 4,000만 · 4.0%/s);
});

test('a cancelled deal is tagged in the list, and compared with nothing', async () => {
  const app = await openComplex();
  await app.button(/Jul 11, 2026\s*Direct deal/).waitFor();
  await app.tap(/Jun 30, 2026\s*Cancelled/);
  await app.focusShows(/Cancelled.*12억 9,000만.*no peak or price.$/s);
});

test('the full list pages to its oldest deal, which opens on the page', async () => {
  const app = await openComplex();
  await app.pick('≤60㎡');
  await app.focusShows(/7억 14만/);
  await app.tap('See all deals');
  await app.tap(/^Jan 1, 2026/);
  await app.focusShows(/7억 1만.*No earlier deal/s);
});

test('a page seen before opens offline, and says when a size is not saved', async () => {
  const app = await openComplex();
  await app.chart.waitFor();
  await app.setOffline(true);
  await app.restart();
  await app.tap(/마포한빛타운/);
  await app.focusShows(/12억 6,000만/);
  await app.sees('Last updated Aug 10 07:00');
  await app.pick('≤60㎡');
  await app.sees("That deal or size isn't saved");
  await app.pick('60–85㎡');
  await app.seesNo("That deal or size isn't saved");
});
