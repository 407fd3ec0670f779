import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ZodError } from 'zod';
import type { Logger } from '../log.ts';
import { Refusal } from '../refusal.ts';

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal(404, 'No such path');
};

const UNPARSED_STATUSES: Record<string, number> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

/** For what never reaches Express, which Node would refuse without a word. */
export function refuseUnparsed(
  { code = '' }: NodeJS.ErrnoException,
  socket: Duplex,
): void {
  const status = UNPARSED_STATUSES[code] ?? 400;
  const body = JSON.stringify({ message: STATUS_CODES[status] });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  socket.end([...head, '', body].join('\r\n'), () => socket.destroy());
}

function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const faults = error.issues
      .slice(0, 3)
      .map(({ path, message }) =>
        path.length ? `${path.join('.')}: ${message}` : message,
      );
    return new Refusal(400, faults.join('; '));
  }
  // Express's own messages quote the request, so they are worded afresh.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (type === 'entity.parse.failed') {
    return new Refusal(400, 'The body is not valid JSON');
  }
  return status < 500
    ? new Refusal(status, `${STATUS_CODES[status]}`)
    : undefined;
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err, request, response, _next) => {
    const refusal = refusalFor(err);
    if (refusal) {
      const { status, message, code } = refusal;
      response.status(status).json({ message, code });
      return;
    }
    // The route's pattern, never the URL, which may hold a device id.
    const route = request.route?.path;
    log.error({ err, method: request.method, route }, 'request failed');
    response
      .status(503)
      .json({ message: 'The service cannot answer now. Try again soon.' });
  };
