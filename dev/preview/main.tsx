import { createRoot } from 'react-dom/client';
import { Frame } from './frame/Frame.tsx';
import { language, mountApp } from './mountApp.tsx';

const hasControls = Boolean(import.meta.env.HAS_CONTROLS);

async function showsSampleData() {
  const reply = await fetch('/controls/status');
  return ((await reply.json()) as { sample: boolean }).sample;
}

mountApp({ hasControls });

const sample = hasControls && (await showsSampleData());
createRoot(document.getElementById('frame')!).render(
  <Frame language={language} sample={sample} />,
);
