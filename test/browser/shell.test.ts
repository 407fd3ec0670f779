import { expect, test } from 'vitest';
import { saturdayWorld } from './support/mornings.ts';
import { openApp } from './support/openApp.ts';

test('a crash stays in its screen, which offers a retry', async () => {
  const app = await openApp(await saturdayWorld());
  await app.page.addInitScript(() => {
    // Breaks the drawing of 84.97㎡ in pyeong, until the test mends it.
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (digits) {
      const text = toFixed.call(this, digits);
      if (text === '25.7' && !window.mended) throw new Error('Broken');
      return text;
    };
  });
  await app.restart();
  await app.sees('Something went wrong');

  await app.openTab('Settings');
  await app.sees('Rate the app');

  await app.openTab('Report');
  await app.page.evaluate(() => (window.mended = true));
  await app.tap('Try again');
  await app.sees('마포한빛타운');
});

test('the theme follows the system as it changes', async () => {
  const app = await openApp(await saturdayWorld());
  const ink = () =>
    app.text('Nationwide').evaluate(title => getComputedStyle(title).color);
  expect(await ink()).toBe('rgb(37, 34, 51)');
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(ink).toBe('rgb(242, 241, 247)');
});
