import { afterAll, expect, inject, onTestFinished } from 'vitest';
import type { World } from '../../support/world.ts';
import { launchChromium } from './chromium.ts';
import { type PhoneOptions, startPhone } from './phone.ts';

const browser = await launchChromium();
afterAll(() => browser.close());

/**
 * Opens a fresh install against the world's server, for the current test,
 * which then fails on any uncaught error or request to another host.
 */
export async function openApp(
  world: World,
  options: Partial<PhoneOptions> = {},
) {
  const app = await startPhone(browser, inject('pageDir'), {
    apiUrl: world.url,
    clock: world.context.clock,
    ...options,
  });
  onTestFinished(async () => {
    await app.stop();
    expect(app.problems).toEqual([]);
  });
  return app;
}
