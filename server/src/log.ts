import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

export function messageOf(error: unknown): string {
  // Node reports a refused "localhost" as one error per address, unworded.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message || error.name : String(error);
}

// Database and HTTP errors carry their query's values or their URL, and with
// them device ids or the feed key. Only the wording and the stack are kept.
const describeError = (error: unknown): object => ({
  message: messageOf(error),
  stack: error instanceof Error ? error.stack : undefined,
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
