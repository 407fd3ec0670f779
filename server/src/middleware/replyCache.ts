import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { Request, RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { watchDataVersion } from '../db/dataVersion.ts';

export interface Reply {
  status?: number;
  body: unknown;
}

interface Encoding {
  headers: OutgoingHttpHeaders;
  body: Buffer;
}

interface EncodedReply {
  status: number;
  validators: OutgoingHttpHeaders & { ETag: string };
  plain: Encoding;
  gzipped: Encoding;
}

/** Wraps a GET whose reply depends only on its URL, the data and the day. */
export type Cached = (
  answer: (request: Request) => Promise<Reply>,
) => RequestHandler;

const MAX_BYTES = 64 * 1024 * 1024;
/** Neither midnight nor a killed load raises the version. It divides an hour. */
const PERIOD_MS = 5 * 60_000;

/** Clients send only a few different headers, and each is slow to negotiate. */
const takesGzip = new LRUCache<string, boolean, Request>({
  max: 100,
  memoMethod: (_header, _stale, { context }) =>
    context.acceptsEncodings('gzip') === 'gzip',
});

function encode({ status = 200, body }: Reply): EncodedReply {
  const plain = Buffer.from(JSON.stringify(body));
  const digest = createHash('sha1').update(plain).digest('base64url');
  const validators = {
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
    ETag: `W/"${digest}"`,
  };
  const encoding = (bytes: Buffer, more?: OutgoingHttpHeaders): Encoding => ({
    body: bytes,
    headers: {
      ...validators,
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': bytes.length,
      'X-Content-Type-Options': 'nosniff',
      ...more,
    },
  });
  return {
    status,
    validators,
    plain: encoding(plain),
    gzipped: encoding(gzipSync(plain), { 'Content-Encoding': 'gzip' }),
  };
}

export function createReplyCache({ db, clock }: Context): Cached {
  const dataVersion = watchDataVersion(db.pool);
  const replies = new LRUCache<string, EncodedReply, () => Promise<Reply>>({
    maxSize: MAX_BYTES,
    // A small buffer is a slice of a larger one, which it keeps alive.
    sizeCalculation: ({ plain, gzipped }, key) =>
      plain.body.buffer.byteLength +
      gzipped.body.buffer.byteLength +
      key.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => encode(await context()),
  });

  return answer => async (request, response) => {
    const period = Math.floor(clock().getTime() / PERIOD_MS);
    const key = `${await dataVersion()} ${period} ${request.url}`;
    const reply =
      replies.get(key) ??
      (await replies.forceFetch(key, { context: () => answer(request) }));
    // Not `request.fresh`, which ignores the ETag of any client that uses fetch.
    if (
      reply.status === 200 &&
      request.get('If-None-Match')?.includes(reply.validators.ETag)
    ) {
      response.writeHead(304, reply.validators).end();
      return;
    }
    const accepted = request.get('Accept-Encoding') ?? '';
    const { headers, body } = takesGzip.memo(accepted, { context: request })
      ? reply.gzipped
      : reply.plain;
    response.writeHead(reply.status, headers).end(body);
  };
}
