import type { Clock, Language } from '@jipkkachi/core';
import { createRoot } from 'react-dom/client';
import { App } from '../../app/src/App.tsx';
import './app.css';
import { createBrowserPlatform } from './platform/createBrowserPlatform';

export const language: Language = navigator.language.startsWith('ko')
  ? 'ko'
  : 'en';

interface MountOptions {
  /** With the dev controls there is a push gateway; without, the app collects. */
  hasControls: boolean;
  clock?: Clock;
}

export function mountApp({ hasControls, clock }: MountOptions): void {
  const { platform, SystemOverlay } = createBrowserPlatform({
    apiUrl: '/api',
    controlsUrl: hasControls ? '/controls' : undefined,
    language,
    clock,
  });
  document.documentElement.lang = language;
  createRoot(document.getElementById('root')!).render(
    <>
      <App platform={platform} />
      <SystemOverlay />
    </>,
  );
}
