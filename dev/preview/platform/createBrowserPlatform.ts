import { systemClock, type Clock, type Language } from '@jipkkachi/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { ComponentType } from 'react';
import { version } from '../../../app/package.json';
import { createHttpApi } from '../../../app/src/services/httpApi.ts';
import type { Platform } from '../../../app/src/services/platform.ts';
import { createLocalPushGateway } from '../../localPushGateway.ts';
import { browserNotifications } from './browserNotifications.ts';
import { BrowserTimePicker } from './BrowserTimePicker.tsx';
import { SvgGradient } from './SvgGradient.tsx';
import { SystemOverlay } from './SystemOverlay.tsx';
import { ask } from './systemState.ts';

interface BrowserOptions {
  apiUrl: string;
  /** With the dev controls, pushes come through the local gateway. */
  controlsUrl?: string;
  language: Language;
  clock?: Clock;
}

export function createBrowserPlatform({
  apiUrl,
  controlsUrl,
  language,
  clock = systemClock,
}: BrowserOptions): { platform: Platform; SystemOverlay: ComponentType } {
  const platform: Platform = {
    api: deviceId => createHttpApi(apiUrl, deviceId),
    openStorage: createAsyncStorage,
    clock,
    device: { os: 'android', language, appVersion: version },
    notifications: browserNotifications,
    pushGateway: controlsUrl
      ? createLocalPushGateway(controlsUrl, browserNotifications)
      : undefined,
    async share(text) {
      await ask({ title: 'Share', text, choices: ['Close'] });
    },
    async requestReview() {
      await ask({
        title: 'Rate Jipkkachi',
        message: "On a phone, the store's review sheet opens here.",
        choices: ['Close'],
      });
    },
    async loadSkia() {
      const { LoadSkiaWeb } =
        await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
      await LoadSkiaWeb({ locateFile: () => wasmUrl });
    },
    Gradient: SvgGradient,
    TimePicker: BrowserTimePicker,
  };
  return { platform, SystemOverlay };
}
