import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Backends } from './preview/viteConfig.ts';

const SELF = fileURLToPath(import.meta.url);

/** Vite gets a process of its own, so that compiling never holds up the API. */
export function forkPreview(backends: Backends): {
  url(): Promise<string>;
  stop(): Promise<unknown>;
} {
  const child = fork(SELF, [JSON.stringify(backends)]);
  const exited = once(child, 'exit');
  const firstWord = Promise.race([once(child, 'message'), exited]);
  return {
    async url() {
      const [url] = await firstWord;
      if (typeof url !== 'string') throw new Error('The preview did not start');
      return url;
    },
    stop() {
      child.kill();
      return exited;
    },
  };
}

if (process.argv[1] === SELF) {
  process.on('disconnect', () => process.exit());
  const { startPreview } = await import('./preview/startPreview.ts');
  const { url } = await startPreview(JSON.parse(process.argv[2] ?? ''));
  process.send?.(url);
}
