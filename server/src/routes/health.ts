import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { watchDataVersion } from '../db/dataVersion.ts';

export function getHealth({ db }: Context): RequestHandler {
  // Outside the rate limits, so it must not cost a query per request.
  const reachDatabase = watchDataVersion(db.pool);
  return async (_request, response) => {
    await reachDatabase();
    response.json({ status: 'ok' });
  };
}
