import type { Page } from 'playwright-core';
import type { TappedPush } from '../../app/src/services/platform.ts';
import { PUSH_OPEN_EVENT } from '../../dev/preview/platform/pushOpenEvent.ts';

const openEvent = (detail: TappedPush) =>
  `dispatchEvent(new CustomEvent('${PUSH_OPEN_EVENT}', ${JSON.stringify({ detail })}))`;

/** Fires the open event of a push, such as `{complexId, alertId}`. */
export const openPush = (page: Page, push: TappedPush) =>
  page.evaluate(openEvent(push));

/** Fires it as the page next loads, before the app has restored its state. */
export const openPushAtLaunch = (page: Page, push: TappedPush) =>
  page.addInitScript(
    `addEventListener('DOMContentLoaded', () => ${openEvent(push)})`,
  );
