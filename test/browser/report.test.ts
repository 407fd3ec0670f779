import { beforeAll, expect, test } from 'vitest';
import { filing, startWorld } from '../support/world.ts';
import {
  bundangDeal,
  mapoRecord,
  morning,
  saturdayWorld,
} from './support/mornings.ts';
import { openApp } from './support/openApp.ts';

/** Shared by the tests that change nothing on the server. */
let saturday;
beforeAll(async () => {
  saturday = await saturdayWorld(startWorld);
  return saturday.stop;
});

const recordCard = (app, name) => app.button(new RegExp(`^\\d+ ${name}`));

const wordsOf = async locator =>
  (await locator.innerText()).replace(/\s+/g, ' ');

const tableOrder = app =>
  app
    .button(/median per ㎡/)
    .evaluateAll(rows => rows.map(row => row.ariaLabel.match(/\w+(?=-gu)/)[0]));

test('a record card carries its evidence, and opens its complex', async () => {
  const app = await openApp(saturday);
  await app.sees("Today's report");

  expect(await wordsOf(recordCard(app, '대치푸른숲'))).toBe(
    [
      '1 대치푸른숲 Direct deal Gangnam-gu, Seoul · 대치동',
      '33억 ▲ 3억 · 10.0% Net 76.79㎡ (23.2 pyeong) · 9F · Contract Jul 28',
      'Highest since 2026-01',
      'Previous peak 30억 Mar 14, 2026 · Net 84.97㎡ (25.7 pyeong) · 18F',
      'Same-size peak 25억 · this deal ▲ 32.0% Jan 20, 2026 · Net 76.5㎡ (23.1 pyeong) · 12F',
    ].join(' '),
  );
  expect(await wordsOf(recordCard(app, '마포한빛타운'))).not.toMatch(
    /Same-size|Direct/,
  );

  await recordCard(app, '마포한빛타운').click();
  await app.page.getByRole('heading', { name: '마포한빛타운' }).waitFor();
});

test('the gauge gives its inputs, and why it is provisional', async () => {
  const app = await openApp(saturday);
  const gauge = app.page.getByRole('meter', { name: 'Market temperature' });
  expect(await gauge.getAttribute('aria-valuetext')).toBe('100, Hot');
  await app.sees('7 deals in 7 days · no average to compare yet');
  await app.sees('29% of them record highs (2)');
  await app.sees(/^Provisional$/);

  await app.tap('How market temperature is worked out');
  await app.sees('needs 4 earlier weeks, and has 0');
  await app.sees('fewer than 30 deals');
});

test('the table groups by province, sorts, and leads to a district', async () => {
  const app = await openApp(saturday);
  await app.page.getByLabel('Seoul: 6, 2 (total').waitFor();
  expect(await tableOrder(app)).toEqual(['Mapo', 'Gangnam', 'Bundang']);
  expect(await app.button(/thin median/).count()).toBe(2);

  await app.tap('Sort by Median');
  expect(await tableOrder(app)).toEqual(['Gangnam', 'Mapo', 'Bundang']);
  await app.tap('Sort by Median/㎡, descending');
  expect(await tableOrder(app)).toEqual(['Mapo', 'Gangnam', 'Bundang']);

  await app.tap('Mapo-gu: 5, 1,500만, 1 (deals');
  await app.page.getByLabel('상암동: 4, 1,500만, 0').waitFor();
  await app.tap('Back');
  await app.button('Change region: Nationwide').waitFor();
});

test('the region is picked in Korean, and remembered', async () => {
  const app = await openApp(saturday, { language: 'ko' });
  const pick = (role, name) => app.page.getByRole(role, { name }).click();

  await app.tap('지역 변경: 전국');
  await pick('tab', '경기도');
  await pick('radio', '경기도 전체');
  await app.sees('이 리포트에는 신고가가 없어요');

  await app.tap('지역 변경: 경기도');
  await pick('tab', '서울특별시');
  await pick('radio', '마포구');
  await app.sees('동별 현황');

  await app.restart();
  await app.button('지역 변경: 서울 마포구').waitFor();
  await app.sees('2025년 11월 이후 최고가');
});

test("Saturday's report is one tap from Sunday's", async () => {
  const world = await saturdayWorld();
  await morning(world, '2026-08-16', bundangDeal({ floor: 3 }));
  const app = await openApp(world);
  await app.sees('No record highs in this report');

  await app.tap('Previous day, Sat, Aug 15');
  await app.sees('Report for Sat, Aug 15');
  await app.sees('대치푸른숲');
  expect(await app.button('Previous day').isDisabled()).toBe(true);
  await app.tap('Next day, Sun, Aug 16');
  await app.sees("Today's report");

  // A new morning never opens on the page that was left open the night before.
  await app.tap('Previous day');
  await app.sees('Report for Sat, Aug 15');
  await morning(world, '2026-08-17', bundangDeal({ floor: 4 }));
  await app.foreground();
  await app.tap('Previous day, Sun, Aug 16');

  // Nor does the morning push.
  await app.sees('Report for Sun, Aug 16');
  world.setNow('2026-08-17 07:00');
  await app.foreground();
  await app.tap(/^Morning report/);
  await app.sees("Today's report");
});

test('the report is shared as text', async () => {
  const app = await openApp(saturday, { language: 'ko' });
  await app.tap('리포트 공유');
  expect(await app.page.getByRole('textbox').inputValue()).toMatch(
    /전국.*2026\.8\.15.*시장 온도 100.*1\. 대치푸른숲.*국토교통부/s,
  );
});

test('acceptance 7: a cancelled record leaves the top list, and the peak is recomputed', async () => {
  const world = await saturdayWorld();
  const later = filing({ dealDate: '2026-08-03', priceManwon: 123_000 });
  await morning(world, '2026-08-16', later);
  const app = await openApp(world);
  await app.sees('No record highs in this report');
  await app.tap('Previous day, Sat, Aug 15');
  expect(await wordsOf(recordCard(app, '마포한빛타운'))).toContain(
    '12억 6,000만',
  );

  world.feed.cancel(mapoRecord);
  await morning(world, '2026-08-17', bundangDeal({ floor: 3 }));
  await app.foreground();
  await app.sees('Record corrections');
  await app.button(/^마포한빛타운 Cancelled .*12억 6,000만/).waitFor();

  await app.tap('Previous day, Sun, Aug 16');
  expect(await wordsOf(recordCard(app, '마포한빛타운'))).toMatch(
    /12억 3,000만 ▲ 3,000만 · 2\.5%.*Previous peak 12억 Nov 3, 2025/,
  );

  await app.tap('Previous day, Sat, Aug 15');
  await app.sees('대치푸른숲');
  await app.seesNo('마포한빛타운');
});

test('a record that left the feed is not called cancelled', async () => {
  const world = await saturdayWorld();
  world.feed.remove(mapoRecord);
  await morning(world, '2026-08-16');
  await morning(world, '2026-08-23', bundangDeal({ floor: 3 }));
  const app = await openApp(world);
  await app.button(/^마포한빛타운 No longer listed/).waitFor();
  expect(await app.text(/cancelled/i).count()).toBe(0);
});
