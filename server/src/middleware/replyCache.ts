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
    // A killed load changes its status without raising the version.
    ttl: 5 * 60_000,
    // A small buffer is a slice of a larger one, which it keeps alive.
    sizeCalculation: ({ plain, gzipped }, key) =>
      plain.buffer.byteLength + gzipped.buffer.byteLength + key.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => encode(await context()),
  });

  return answer => async (request, response) => {
    const key = `${await dataVersion()} ${kstDay(clock())} ${request.url}`;
    const reply = await replies.forceFetch(key, {
      context: () => answer(request),
    });
    const headers = {
      'Cache-Control': 'no-cache',
      Vary: 'Accept-Encoding',
      ETag: reply.etag,
    };
    // Not `request.fresh`, which ignores the ETag of any client that uses fetch.
    if (
      reply.status === 200 &&
      request.get('If-None-Match')?.includes(reply.etag)
    ) {
      response.writeHead(304, headers).end();
      return;
    }
    const gzip = request.acceptsEncodings('gzip') === 'gzip';
    const body = gzip ? reply.gzipped : reply.plain;
    response
      .writeHead(reply.status, {
        ...headers,
        'Content-Type': 'application/json; charset=utf-8',
        'Content-Length': body.length,
        ...(gzip && { 'Content-Encoding': 'gzip' }),
      })
      .end(body);
  };
}
