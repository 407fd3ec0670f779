import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

export function messageOf(error: unknown): string {
  // Node reports a refused "localhost" as one error per address, unworded.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message || error.name : String(error);
}

/** For a run's closing line; takes a reading of `performance.now()`. */
export const secondsSince = (start: number): number =>
  Math.round((performance.now() - start) / 100) / 10;

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;
const IPV4 = /\b\d{1,3}(\.\d{1,3}){3}\b/g;
const IPV6 = /(?<=[\s"[])([\da-f]{0,4}:){2,8}[\da-f]*/gi;

const masked = (text: string): string =>
  text.replace(UUID, '[id]').replace(IPV4, '[ip]').replace(IPV6, '[ip]');

// Database and HTTP errors carry their query's values or their URL, and with
// them device ids or the feed key. Only the wording and the stack are kept.
const describeError = (error: unknown): object => ({
  message: masked(messageOf(error)),
  stack: error instanceof Error ? masked(error.stack ?? '') : undefined,
});

export const createLogger = (
  level: string,
  destination?: DestinationStream,
): Logger =>
  pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
