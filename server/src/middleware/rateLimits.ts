import { DEVICE_ID_HEADER } from '@jipkkachi/core';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** A carrier puts thousands of phones behind one address. */
const CLIENT_LIMITS_PER_ADDRESS = 200;
const UUID_LENGTH = 36;

const addressOf = (request: Request): string =>
  ipKeyGenerator(request.ip ?? '');

const perMinute = (
  limit: number,
  keyGenerator: (request: Request) => string,
): RequestHandler =>
  rateLimit({
    windowMs: 60_000,
    limit,
    keyGenerator,
    legacyHeaders: false,
    // Its checks print addresses, which must stay out of the log.
    validate: false,
    handler: (_request, response) => {
      response
        .status(429)
        .set('Retry-After', '60')
        .json({ message: 'Too many requests. Try again in a minute.' });
    },
  });

/** A client is a device where it names itself, and otherwise its address. */
export const rateLimits = (requestsPerMinute: number): RequestHandler[] => [
  perMinute(requestsPerMinute * CLIENT_LIMITS_PER_ADDRESS, addressOf),
  perMinute(requestsPerMinute, request => {
    const deviceId = request.get(DEVICE_ID_HEADER);
    return deviceId?.length === UUID_LENGTH
      ? deviceId.toLowerCase()
      : addressOf(request);
  }),
];
