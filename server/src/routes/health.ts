import { Router } from 'express';
import type { Context } from '../context.ts';
import { watchDataVersion } from '../db/dataVersion.ts';

export function healthRoutes({ db }: Context): Router {
  // Outside the rate limits, so it must not cost a query per request.
  const reachDatabase = watchDataVersion(db.pool);
  return Router().get('/health', async (_request, response) => {
    await reachDatabase();
    response.json({ status: 'ok' });
  });
}
