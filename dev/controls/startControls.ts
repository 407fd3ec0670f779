import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatPrice } from '@jipkkachi/core';
import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../server/src/context.ts';
import { VERSION_TRUSTED_MS } from '../../server/src/db/dataVersion.ts';
import {
  answerErrors,
  refuseUnknownPath,
} from '../../server/src/middleware/errors.ts';
import type { Filing } from '../feed/filing.ts';
import type { Relay } from '../relay/startRelay.ts';
import {
  inventFavoriteFiling,
  inventMoreFilings,
  keepExtraFilings,
} from '../sample/extraFilings.ts';
import { loadSample } from '../sample/loadSample.ts';
import type { SampleFeed } from '../sample/sampleFeed.ts';

const favoriteFilingSchema = z.object({ kind: z.enum(['newDeal', 'record']) });

function filingRoutes(context: Context, feed: SampleFeed): Router {
  async function file(filings: Filing[]): Promise<void> {
    await keepExtraFilings(context, filings);
    feed.add(...filings);
    await loadSample(context);
    await sleep(VERSION_TRUSTED_MS);
  }

  return Router()
    .post('/filings', async (_request, response) => {
      const filings = await inventMoreFilings(context);
      await file(filings);
      response.json({ message: `Released ${filings.length} more filings.` });
    })
    .post('/favorite-filing', express.json(), async (request, response) => {
      const { kind } = favoriteFilingSchema.parse(request.body);
      const filing = await inventFavoriteFiling(context, kind);
      await file([filing]);
      response.json({
        message: `Filed ${formatPrice(filing.priceManwon)} in ${filing.name}.`,
      });
    });
}

/** What the preview's frame and the local push gateway talk to. */
export async function startControls(
  context: Context,
  { port, relay, feed }: { port: number; relay: Relay; feed?: SampleFeed },
): Promise<{ url: string; stop(): void }> {
  const server = express()
    .get('/controls/status', (_request, response) => {
      response.json({ sample: feed !== undefined });
    })
    .get('/controls/pushes', (request, response) => {
      const next = relay.messages.length;
      const messages = relay.messages.slice(
        Number(request.query.after ?? next),
      );
      response.json({ messages, next });
    })
    .use('/controls', feed ? filingRoutes(context, feed) : Router())
    .use(refuseUnknownPath)
    .use(answerErrors(context.log))
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
