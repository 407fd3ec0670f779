import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { kstDay } from '@jipkkachi/core';
import type { Request, RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { watchDataVersion } from '../db/dataVersion.ts';

export interface Reply {
  status?: number;
  body: unknown;
}

interface EncodedReply {
  status: number;
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

/** Wraps a GET whose reply depends only on its URL, the data and the day. */
export type Cached = (
  answer: (request: Request) => Promise<Reply>,
) => RequestHandler;

const MAX_BYTES = 64 * 1024 * 1024;

function encode({ status = 200, body }: Reply): EncodedReply {
  const plain = Buffer.from(JSON.stringify(body));
  const digest = createHash('sha1').update(plain).digest('base64url');
  return { status, plain, gzipped: gzipSync(plain), etag: `W/"${digest}"` };
}

export function createReplyCache({ db, clock }: Context): Cached {
  const dataVersion = watchDataVersion(db.pool);
  const replies = new LRUCache<string, EncodedReply, () => Promise<Reply>>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ plain, gzipped }, key) =>
      plain.length + gzipped.length + key.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => encode(await context()),
  });

  return answer => async (request, response) => {
    const key = `${await dataVersion()} ${kstDay(clock())} ${request.url}`;
    const reply = await replies.forceFetch(key, {
      context: () => answer(request),
    });
    const gzip = request.acceptsEncodings('gzip') === 'gzip';
    response.status(reply.status).set({
      'Content-Type': 'application/json; charset=utf-8',
      'Cache-Control': 'no-cache',
      Vary: 'Accept-Encoding',
      ETag: reply.etag,
      ...(gzip && { 'Content-Encoding': 'gzip' }),
    });
    response.send(gzip ? reply.gzipped : reply.plain);
  };
}
