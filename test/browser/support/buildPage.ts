import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, mergeConfig } from 'vite';
import { pageConfig } from '../../../dev/preview/viteConfig.ts';

/** Makes a release build of the app's page, in a folder of its own. */
export async function buildPage() {
  const outDir = await mkdtemp(join(tmpdir(), 'jipkkachi-page-'));
  const { NODE_ENV } = process.env;
  // Vite goes by this, and Vitest has set it to "test".
  process.env.NODE_ENV = 'production';
  try {
    await build(
      mergeConfig(pageConfig('production'), {
        root: fileURLToPath(new URL('page', import.meta.url)),
        build: { outDir, reportCompressedSize: false },
      }),
    );
    return outDir;
  } catch (error) {
    await rm(outDir, { recursive: true });
    throw error;
  } finally {
    if (NODE_ENV) process.env.NODE_ENV = NODE_ENV;
  }
}

export default async function setup(project: {
  provide(key: string, value: string): void;
}) {
  const pageDir = await buildPage();
  project.provide('pageDir', pageDir);
  return () => rm(pageDir, { recursive: true });
}
