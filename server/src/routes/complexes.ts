import { Router } from 'express';
import type { Context } from '../context.ts';
import type { Cached } from '../middleware/replyCache.ts';

export function complexRoutes(_context: Context, _cached: Cached): Router {
  return Router();
}
