import {
  regionCodeSchema,
  regionDayQuerySchema,
  regionDealsQuerySchema,
} from '@jipkkachi/core';
import { Router } from 'express';
import type { Context } from '../context.ts';
import type { Cached } from '../middleware/replyCache.ts';
import {
  findMoreRegionDeals,
  findRegionDay,
} from '../services/regions/regionDay.ts';
import { findRegionList } from '../services/regions/regionList.ts';

export function regionRoutes(context: Context, cached: Cached): Router {
  return Router()
    .get(
      '/regions',
      cached(async () => ({ body: await findRegionList(context) })),
    )
    .get(
      '/regions/:code/deals',
      cached(async ({ params, query }) => ({
        body: await findRegionDay(
          context,
          regionCodeSchema.parse(params.code),
          regionDayQuerySchema.parse(query),
        ),
      })),
    )
    .get(
      '/regions/:code/deals/more',
      cached(async ({ params, query }) => ({
        body: await findMoreRegionDeals(
          context.db,
          regionCodeSchema.parse(params.code),
          regionDealsQuerySchema.parse(query),
        ),
      })),
    );
}
