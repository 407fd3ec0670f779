import type { RequestHandler } from 'express';

/** A reply is never taken for a page, nor stored unless its route says so. */
export const replyHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('Cache-Control', 'no-store');
  next();
};
