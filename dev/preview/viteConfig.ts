import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin, ProxyOptions } from 'vite';

export interface Backends {
  apiUrl: string;
  controlsUrl?: string;
}

const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

/** The toast and shimmer libraries ship JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const MAY_HOLD_WORKLETS =
  /(\/app\/src\/.*\.tsx?|react-native-(reanimated|gesture-handler|worklets)\/.*\.js)$/;

/** What Metro's Babel does for Reanimated; without it nothing animates. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: MAY_HOLD_WORKLETS,
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

/** Builds the app's own source for a browser. */
export const pageConfig = (
  mode: 'development' | 'production',
): InlineConfig => ({
  configFile: false,
  envDir: false,
  mode,
  root: fileURLToPath(new URL('.', import.meta.url)),
  appType: 'mpa',
  logLevel: 'error',
  clearScreen: false,
  plugins: [react(), worklets],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [worklets],
    },
  },
  build: { rolldownOptions: { moduleTypes } },
});

/** Serves this machine alone, with the backends on the page's own origin. */
export const listenerConfig = ({
  apiUrl,
  controlsUrl,
}: Backends): { host: string; proxy: Record<string, ProxyOptions> } => ({
  host: '127.0.0.1',
  proxy: {
    '/api/': {
      target: apiUrl,
      changeOrigin: true,
      rewrite: path => path.slice('/api'.length),
    },
    ...(controlsUrl && { '/controls/': { target: controlsUrl } }),
  },
});
