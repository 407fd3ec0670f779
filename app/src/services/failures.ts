import { errorReplySchema } from '@jipkkachi/core';
import { isAxiosError } from 'axios';

export type FailureKind = 'offline' | 'server' | 'notFound' | 'refused';

export interface Failure {
  kind: FailureKind;
  /** The server's own words, for a request that it turned down. */
  message?: string;
  code?: string;
}

const TRY_LATER_STATUSES = [408, 429];

export function classifyFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return { kind: 'server' };
  if (!error.response?.status) return { kind: 'offline' };

  const { status, data } = error.response;
  // A 4xx in other words than ours is a proxy's, and no verdict on the request.
  const reply = errorReplySchema.safeParse(data);
  const isVerdict =
    status >= 400 && status < 500 && !TRY_LATER_STATUSES.includes(status);
  if (!reply.success || !isVerdict) return { kind: 'server' };
  return { kind: status === 404 ? 'notFound' : 'refused', ...reply.data };
}

/** Whether the same request may succeed later. */
export const isPassing = (kind: FailureKind): boolean =>
  kind === 'offline' || kind === 'server';
