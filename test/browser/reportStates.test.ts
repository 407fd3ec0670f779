import { expect, test } from 'vitest';
import { filing, GANGNAM, testWorld } from '../support/world.ts';
import { bundangDeal, morning, saturdayWorld } from './support/mornings.ts';
import { openApp } from './support/openApp.ts';

const NOT_LOADED = "Today's filings aren't loaded yet";
const FAILED = "Today's filings couldn't all be loaded";
const NOTHING_FILED = 'No new filings released today';

test('acceptance 1: a fresh install with no network shows an offline empty state', async () => {
  const app = await openApp(await saturdayWorld(), { offline: true });
  await app.sees("You're offline");
  await app.button('Try again').waitFor();
  expect(await app.text(/saved data|Something went wrong/).count()).toBe(0);

  await app.setOffline(false);
  await app.sees('대치푸른숲');
});

test('a failing server gets a retry', async () => {
  const app = await openApp(await saturdayWorld(), { permission: 'unasked' });
  await app.page.route('**/api/reports*', route =>
    route.fulfill({ status: 503, json: { message: 'Unavailable' } }),
  );
  await app.tap('Continue');
  await app.tap("Don't allow");
  await app.sees("Couldn't load this");

  await app.page.unrouteAll();
  await app.tap('Try again');
  await app.sees('대치푸른숲');
});

test('not loaded, failed and nothing filed are three messages', async () => {
  const world = await saturdayWorld();
  world.setNow('2026-08-16 04:00');
  const app = await openApp(world);
  async function saysOnly(message) {
    await app.foreground();
    await app.sees(message);
    expect(await app.text(/filings/).allInnerTexts()).toEqual([message]);
    await app.sees('Report for Sat, Aug 15');
    await app.sees('대치푸른숲');
  }
  await saysOnly(NOT_LOADED);

  world.feed.intercept = ({ district }) =>
    district === GANGNAM ? { status: 500, body: '' } : undefined;
  await morning(world, '2026-08-16');
  await saysOnly(FAILED);

  world.feed.intercept = undefined;
  await morning(world, '2026-08-16');
  await saysOnly(NOTHING_FILED);
});

test('a region with no report says so', async () => {
  const world = await testWorld();
  await morning(world, '2026-08-14', filing());
  const app = await openApp(world);
  await app.sees('No report yet');
  expect(await app.button('Share this report').count()).toBe(0);
});

test('a saved report has its stamp, and claims nothing about a later day', async () => {
  const world = await saturdayWorld();
  await morning(world, '2026-08-16');
  const app = await openApp(world);
  await app.sees(NOTHING_FILED);
  await app.sees('By city and county');

  world.setNow('2026-08-17 08:00');
  await app.setOffline(true);
  await app.restart();
  await app.sees("Can't refresh — showing saved data");
  await app.sees('Last updated Aug 16 06:40');
  await app.sees('대치푸른숲');
  expect(await app.text(/today/i).count()).toBe(0);
});

test('a saved report paints before any request returns', async () => {
  const world = await saturdayWorld();
  const app = await openApp(world);
  await app.sees('대치푸른숲');
  await morning(world, '2026-08-16', bundangDeal({ floor: 3 }));

  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.page.route('**/api/**', route =>
    released.then(() => route.continue()),
  );
  await app.restart();
  await app.sees('Report for Sat, Aug 15');
  await app.sees('대치푸른숲');

  release();
  await app.sees("Today's report");
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  "the year ends at Korea's midnight for a phone in %s",
  async timeZone => {
    const world = await testWorld();
    const deal = (dealDate, priceManwon) => filing({ dealDate, priceManwon });
    await morning(world, '2026-12-30', deal('2026-12-01', 120_000));
    await morning(world, '2026-12-31', deal('2026-12-30', 121_000));
    world.setNow('2026-12-31 23:50');
    const app = await openApp(world, { timeZone });
    await app.sees("Today's report");
    await app.sees(/Contract\sDec\s30$/);

    world.setNow('2027-01-01 00:10');
    await app.foreground();
    await app.sees('Report for Thu, Dec 31, 2026');
    await app.sees(NOT_LOADED);

    await morning(world, '2027-01-01', deal('2026-12-31', 122_000));
    await app.foreground();
    await app.sees("Today's report");
    await app.sees('Contract Dec 31, 2026');
  },
);
