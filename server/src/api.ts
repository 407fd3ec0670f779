import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import type { Context } from './context.ts';
import {
  answerErrors,
  refuseUnknownPath,
  refuseUnparsed,
} from './middleware/errors.ts';
import { rateLimits } from './middleware/rateLimits.ts';
import { createReplyCache } from './middleware/replyCache.ts';
import { replyHeaders } from './middleware/replyHeaders.ts';
import { complexRoutes } from './routes/complexes.ts';
import { deviceRoutes } from './routes/devices.ts';
import { getHealth } from './routes/health.ts';
import { regionRoutes } from './routes/regions.ts';
import { getReport } from './routes/reports.ts';

export interface RunningApi {
  port: number;
  /** Lets the requests under way finish. */
  stop(): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 15_000;
const DRAIN_TIMEOUT_MS = 10_000;
/** Longer than a proxy's own, or it reuses connections as they close. */
const KEEP_ALIVE_MS = 75_000;

export function createApi(context: Context): Express {
  const { config, log } = context;
  const cached = createReplyCache(context);
  const limited = rateLimits(config.API_REQUESTS_PER_MINUTE);
  // The busiest paths come first.
  return express()
    .set('trust proxy', config.TRUST_PROXY)
    .set('etag', false)
    .disable('x-powered-by')
    .get('/reports', limited, getReport(context, cached))
    .use(replyHeaders)
    .get('/health', getHealth(context))
    .use(limited)
    .use('/devices', deviceRoutes(context))
    .use(regionRoutes(context, cached))
    .use(complexRoutes(context, cached))
    .use(refuseUnknownPath)
    .use(answerErrors(log));
}

export async function startApi(context: Context): Promise<RunningApi> {
  const { HOST, PORT } = context.config;
  const server = createApi(context).listen(PORT, HOST);
  server.requestTimeout = server.headersTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.on('clientError', refuseUnparsed);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(
        () => server.closeAllConnections(),
        DRAIN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
