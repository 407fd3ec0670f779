import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { lightTheme } from '../../app/src/styles/palettes.ts';
import { filing, MAPO, startWorld } from '../support/world.ts';
import { openApp } from './support/openApp.ts';

const RECORD_CARD = /마포한빛타운.*▲/;
const MAP_FILES = /canvaskit|Skia|MapDrawing/;

let world;

beforeAll(async () => {
  world = await startWorld({ districts: [MAPO] });
  world.feed.add(filing({ dealDate: '2026-03-14', priceManwon: 120_000 }));
  await world.loadQuickly();
  world.setNow('2026-08-10 07:00');
  world.feed.add(filing({ priceManwon: 126_000 }));
  await world.loadQuickly();
});
afterAll(() => world.stop());

async function shadedShare({ page }) {
  const picture = await page.getByRole('img', { name: /^Map of/ }).screenshot();
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const colours = pixels.toString('hex').toUpperCase().match(/.{6}/g);
  const shaded = colours.filter(
    hex => `#${hex}` === lightTheme.colors.accentSoft,
  );
  return shaded.length / colours.length;
}

test('loads Skia and the outlines only for the complex page, and shades the district', async () => {
  const app = await openApp(world);
  const requested = [];
  app.page.on('request', request => requested.push(request.url()));
  await app.restart();
  await app.button(RECORD_CARD).waitFor();
  expect(requested.join()).not.toMatch(MAP_FILES);

  await app.tap(RECORD_CARD);
  await expect
    .poll(() => shadedShare(app), { timeout: 40_000 })
    .toBeGreaterThan(0.1);
  expect(requested.join()).toMatch(/canvaskit.*MapDrawing/);
});

test('the page works when Skia fails to load', async () => {
  const app = await openApp(world);
  await app.page.route(MAP_FILES, route => route.abort());
  await app.tap(RECORD_CARD);
  await app.sees("Can't show the map");
  await app.page.getByRole('img', { name: 'Price chart' }).waitFor();
});
