import { Router } from 'express';
import type { Context } from '../context.ts';
import type { Cached } from '../middleware/replyCache.ts';

export function regionRoutes(_context: Context, _cached: Cached): Router {
  return Router();
}
