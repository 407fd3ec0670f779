import { join } from 'node:path';
import type { Clock, Language } from '@jipkkachi/core';
import type { Browser } from 'playwright-core';
import { preview } from 'vite';
import { common } from '../../../app/src/i18n/strings/common.ts';
import { listenerConfig } from '../../../dev/preview/viteConfig.ts';

export interface PhoneOptions {
  apiUrl: string;
  clock: Clock;
  /** Gives the phone the local push gateway. Without it, the app collects. */
  controlsUrl?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  timeZone?: string;
  /** "unasked" stops at the welcome screen. */
  permission?: 'granted' | 'denied' | 'unasked';
  offline?: boolean;
}

/** Runs in the page. A reload would abort a write that began a moment ago. */
async function finishWrites() {
  for (const { name = '' } of await indexedDB.databases()) {
    const opening = indexedDB.open(name);
    await new Promise(resolve => opening.addEventListener('success', resolve));
    const db = opening.result;
    const last = db.transaction([...db.objectStoreNames], 'readwrite');
    await new Promise(resolve => last.addEventListener('complete', resolve));
    db.close();
  }
}

/** Installs the built page on a fresh browser context, and launches it. */
export async function startPhone(
  browser: Browser,
  pageDir: string,
  {
    apiUrl,
    controlsUrl,
    clock,
    language = 'en',
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
    timeZone = 'America/New_York',
    permission = 'granted',
    offline = false,
  }: PhoneOptions,
) {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    appType: 'mpa',
    build: { outDir: pageDir },
    preview: { ...listenerConfig({ apiUrl, controlsUrl }), port: 0 },
  });
  const { origin } = new URL(server.resolvedUrls!.local[0]!);
  const stored = [
    { name: 'now', value: clock().toISOString() },
    { name: 'hasControls', value: String(Boolean(controlsUrl)) },
  ];
  const context = await browser.newContext({
    locale: language === 'ko' ? 'ko-KR' : 'en-US',
    timezoneId: timeZone,
    colorScheme,
    viewport,
    offline,
    storageState: { cookies: [], origins: [{ origin, localStorage: stored }] },
  });
  context.setDefaultTimeout(30_000);

  // An installed app has its own files without a connection.
  await context.route(
    url =>
      offline &&
      url.origin === origin &&
      !/^\/(api|controls)\//.test(url.pathname),
    route => {
      const { pathname } = new URL(route.request().url());
      const file = pathname === '/' ? 'index.html' : pathname;
      return route.fulfill({ path: join(pageDir, file) });
    },
  );

  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack || error.message));
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.host && url.origin !== origin) problems.push(`Requested ${url}`);
  });

  const phone = {
    page,
    context,
    /** Uncaught errors, and requests to other hosts. */
    problems,

    /** Waits until the text is on screen. */
    sees: (text: string | RegExp) => phone.text(text).first().waitFor(),

    /** Waits until the text is no longer on screen. */
    seesNo: (text: string | RegExp) =>
      phone.text(text).first().waitFor({ state: 'detached' }),

    /** Leaves out the tabs and screens that lie behind the current one. */
    text: (text: string | RegExp) =>
      page
        .getByText(text)
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),

    button: (name: string | RegExp) => page.getByRole('button', { name }),

    tap: (name: string | RegExp) => phone.button(name).first().click(),

    openTab: (tab: keyof typeof common.en.tabs) =>
      page.getByRole('tab', { name: common[language].tabs[tab] }).click(),

    /** The phone's clock stands still until this, or one of the next three. */
    syncClock: () =>
      page.evaluate(now => (localStorage.now = now), clock().toISOString()),

    async foreground() {
      await phone.syncClock();
      await page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      );
    },

    async restart() {
      await phone.syncClock();
      await page.evaluate(finishWrites);
      await page.reload();
    },

    async setOffline(isOffline: boolean) {
      await phone.syncClock();
      offline = isOffline;
      await context.setOffline(offline);
    },

    async stop() {
      await context.close();
      await server.close();
    },
  };

  try {
    await page.goto(origin);
    if (permission !== 'unasked') {
      await phone.tap(language === 'ko' ? '계속' : 'Continue');
      await phone.tap(permission === 'granted' ? /^Allow$/ : "Don't allow");
      await page.getByRole('tablist').waitFor();
    }
  } catch (cause) {
    await phone.stop();
    throw new Error(`The app did not start. ${problems.join('\n')}`, { cause });
  }
  return phone;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
