import type { Notifications } from '../../../app/src/services/platform.ts';
import { createTapRelay } from '../../../app/src/services/tapRelay.ts';
import { PUSH_OPEN_EVENT } from './pushOpenEvent.ts';
import { ask, changeBanners } from './systemState.ts';

const PERMISSION_KEY = 'notificationPermission';
const ALLOW = 'Allow';

const showListeners = new Set<() => void>();
const taps = createTapRelay();
window.addEventListener(PUSH_OPEN_EVENT, event =>
  taps.report((event as CustomEvent).detail),
);

async function requestPermission(): Promise<boolean> {
  const choice = await ask({
    role: 'alertdialog',
    title: 'Let Jipkkachi send you notifications?',
    choices: ["Don't allow", ALLOW],
  });
  localStorage.setItem(PERMISSION_KEY, choice);
  return choice === ALLOW;
}

export const dismissBanner = (id: string): void =>
  changeBanners(banners => banners.filter(banner => banner.id !== id));

export const browserNotifications: Notifications = {
  isPermitted: async () => localStorage.getItem(PERMISSION_KEY) === ALLOW,
  requestPermission,
  async openSystemSettings() {
    await requestPermission();
    // On a phone, the app would now return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  async show(message) {
    dismissBanner(message.id);
    changeBanners(banners => [message, ...banners]);
    showListeners.forEach(listener => listener());
  },
  dismissAll: async () => changeBanners(() => []),
  onShow(listener) {
    showListeners.add(listener);
    return () => showListeners.delete(listener);
  },
  onOpen: taps.listen,
};
