import axe from 'axe-core';
import { expect, test } from 'vitest';
import { filing } from '../support/world.ts';
import { morning, saturdayWorld } from './support/mornings.ts';
import { openApp } from './support/openApp.ts';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page: axe's findings, and any target under 44 points. */
async function findFaults(runOnly) {
  const { violations } = await window.axe.run({
    runOnly,
    resultTypes: ['violations'],
  });
  const smallTargets = [
    ...document.querySelectorAll(
      ':is(button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]):not([aria-hidden=true] *)',
    ),
  ].filter(
    ({ offsetWidth, offsetHeight }) =>
      offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    ),
    ...smallTargets.map(({ outerHTML }) => `small: ${outerHTML.slice(0, 200)}`),
  ];
}

test.each(['light', 'dark'])(
  'every screen is accessible in %s',
  { timeout: 180_000 },
  async colorScheme => {
    const world = await saturdayWorld();
    const app = await openApp(world, {
      colorScheme,
      permission: 'unasked',
      // Tall, since axe judges the contrast only of what is in view.
      viewport: { width: 360, height: 2200 },
    });
    const { page } = app;
    await page.evaluate(axe.source);

    async function check(screen, landmark) {
      await app.sees(landmark);
      await expect
        .poll(() => page.evaluate(findFaults, WCAG_AA), { message: screen })
        .toEqual([]);
    }

    async function checkSheet(opener, landmark) {
      await app.tap(opener);
      await check(opener, landmark);
      const sheet = page.getByRole('dialog');
      await sheet.getByRole('button', { name: 'Close' }).click();
      await sheet.waitFor({ state: 'detached' });
    }

    await check('Welcome', 'Continue');
    await app.tap('Continue');
    await app.tap("Don't allow");

    await app.openTab('Favorites');
    await check('Favorites, empty', 'Tap ♥ on any complex');

    await app.openTab('Regions');
    await check('Regions', 'Gyeonggi');
    await app.tap(/^Seoul/);
    await check('Districts', 'Mapo-gu');
    await app.tap(/^Mapo-gu/);
    await check('Region day', '마포한빛타운');
    await app.tap('마포한빛타운');
    await app.tap('Add to favorites');
    await check('Complex', 'Sizes to follow');
    for (let screens = 3; screens > 0; screens--) await app.tap('Back');

    await expect.poll(() => world.sql('select from favorites')).toHaveLength(1);
    const floors = Array.from({ length: 11 }, (_, index) => index + 1);
    await morning(
      world,
      '2026-08-15',
      ...floors.map(floor => filing({ floor })),
    );
    await app.foreground();

    await page.getByLabel('Search complexes').fill('한빛');
    await check('Search', '마포한빛타운');
    await app.tap('마포한빛타운');
    await app.tap('See all deals');
    await app.seesNo('Management');
    await check('All deals', 'Nov 3, 2025');
    for (let screens = 2; screens > 0; screens--) await app.tap('Back');

    await app.openTab('Favorites');
    await check('Favorites', '마포한빛타운');
    await checkSheet('Options for', '60–85㎡');
    await app.tap(/^Alerts, \d+ unread/);
    await check('Inbox', 'Mark all read');
    await app.tap('Back');

    await app.openTab('Settings');
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await check('Settings', 'Alerts wait');
    await checkSheet('Data sources', 'Sale prices');
    await checkSheet('Reset device data', 'Delete everything');

    await app.openTab('Report');
    await check('Report', 'Today in your favorites');
    await checkSheet('Change region', 'All of Seoul');
    await checkSheet('How market temperature', 'It starts at 50');
    await app.tap(/^Mapo-gu:/);
    await check('District report', 'By neighborhood');
    await app.tap('Back');

    await app.setOffline(true);
    await app.foreground();
    await check('Report, saved', 'Last updated');
    await app.tap(/^Gangnam-gu:/);
    await check('District report, offline', "You're offline");
  },
);
