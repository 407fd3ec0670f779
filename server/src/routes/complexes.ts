import {
  complexDealsQuerySchema,
  complexIdSchema,
  complexQuerySchema,
  searchQuerySchema,
} from '@jipkkachi/core';
import { Router } from 'express';
import type { Context } from '../context.ts';
import type { Cached } from '../middleware/replyCache.ts';
import {
  findComplexDetail,
  findMoreComplexDeals,
} from '../services/complexes/complexDetail.ts';
import { searchComplexes } from '../services/complexes/search/searchComplexes.ts';
import { watchSearchIndex } from '../services/complexes/search/searchIndex.ts';

export function complexRoutes(context: Context, cached: Cached): Router {
  const searchIndex = watchSearchIndex(context.db);
  return Router()
    .get(
      '/complexes',
      cached(async ({ query }) => {
        const { q } = searchQuerySchema.parse(query);
        return { body: searchComplexes(await searchIndex(), q) };
      }),
    )
    .get(
      '/complexes/:id',
      cached(async ({ params, query }) => ({
        body: await findComplexDetail(
          context,
          complexIdSchema.parse(params.id),
          complexQuerySchema.parse(query),
        ),
      })),
    )
    .get(
      '/complexes/:id/deals',
      cached(async ({ params, query }) => ({
        body: await findMoreComplexDeals(
          context.db,
          complexIdSchema.parse(params.id),
          complexDealsQuerySchema.parse(query),
        ),
      })),
    );
}
