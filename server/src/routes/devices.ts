import { Router } from 'express';
import type { Context } from '../context.ts';

export function deviceRoutes(_context: Context): Router {
  return Router();
}
