import { mountApp } from '../../../../dev/preview/mountApp.tsx';

// The clock is handed in, since freezing the browser's would stop animations.
mountApp({
  hasControls: localStorage.hasControls === 'true',
  clock: () => new Date(localStorage.now),
});
