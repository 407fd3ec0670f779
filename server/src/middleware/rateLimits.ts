import { DEVICE_ID_HEADER } from '@jipkkachi/core';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';

/** A carrier puts thousands of phones behind one address. */
const CLIENT_LIMITS_PER_ADDRESS = 200;
const UUID_LENGTH = 36;

function perMinute(limit: number): (key: string) => Promise<boolean> {
  const store = new MemoryStore();
  store.init({ windowMs: 60_000 } as Options);
  return async key => (await store.increment(key)).totalHits <= limit;
}

/** A client is a device where it names itself, and otherwise its address. */
export function rateLimits(requestsPerMinute: number): RequestHandler {
  const admitsAddress = perMinute(
    requestsPerMinute * CLIENT_LIMITS_PER_ADDRESS,
  );
  const admitsClient = perMinute(requestsPerMinute);

  return async (request, response, next) => {
    const address = ipKeyGenerator(request.ip ?? '');
    const id = request.get(DEVICE_ID_HEADER);
    const client = id?.length === UUID_LENGTH ? id.toLowerCase() : address;
    if ((await admitsAddress(address)) && (await admitsClient(client))) {
      next();
      return;
    }
    response
      .status(429)
      .set('Retry-After', '60')
      .json({ message: 'Too many requests. Try again in a minute.' });
  };
}
