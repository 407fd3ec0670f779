import type { AddressInfo } from 'node:net';
import { createServer, mergeConfig } from 'vite';
import { type Backends, listenerConfig, pageConfig } from './viteConfig.ts';

interface PreviewOptions extends Backends {
  /** By default, the first free port from 5173. */
  port?: number;
}

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

export async function startPreview({
  port,
  ...backends
}: PreviewOptions): Promise<Preview> {
  const server = await createServer(
    mergeConfig(pageConfig('development'), {
      define: { 'import.meta.env.HAS_CONTROLS': Boolean(backends.controlsUrl) },
      server: {
        ...listenerConfig(backends),
        port,
        strictPort: port !== undefined,
        warmup: { clientFiles: ['./main.tsx'] },
      },
    }),
  );
  try {
    await server.listen();
  } catch (error) {
    await server.close();
    throw error;
  }
  const address = server.httpServer?.address() as AddressInfo;
  return {
    url: `http://${address.address}:${address.port}`,
    stop: () => server.close(),
  };
}
