export type FeedFault =
  /** Worth another try. */
  | 'passing'
  /** A whole reply that another try would not mend. */
  | 'unreadable'
  | StopReason;

/** Faults after which no further request is made. */
export type StopReason = 'quota' | 'refused' | 'outage' | 'budget' | 'shutdown';

/** Its message never quotes the URL or the reply, which may hold the key. */
export class FeedError extends Error {
  constructor(
    readonly fault: FeedFault,
    message: string,
  ) {
    super(message);
  }
}

type Meaning = [fault: FeedFault, cause: string];

const QUOTA_SPENT: Meaning = ['quota', 'The daily quota is spent'];
const TOO_FAST: Meaning = ['passing', 'Too many requests a second'];

const CODES: Record<number, Meaning> = {
  10: ['refused', 'The feed rejects a request parameter'],
  11: ['refused', 'The feed misses a required parameter'],
  12: ['refused', 'The service does not exist or was retired'],
  20: ['refused', 'The service key is not approved for this data set'],
  22: QUOTA_SPENT,
  23: TOO_FAST,
  30: ['refused', 'The service key is not registered'],
  31: ['refused', 'The service key has expired'],
  32: ['refused', "This server's address is not registered for the key"],
};

const PLAIN_TEXTS: [RegExp, Meaning][] = [
  [/^API token quota exceeded/i, QUOTA_SPENT],
  [/^API rate limit exceeded/i, TOO_FAST],
  [/^(Unauthorized|Forbidden)/i, ['refused', 'The service key was refused']],
  [/^API not found/i, ['refused', 'MOLIT_BASE_URL has no such service']],
  [/^Request Blocked/i, ['refused', 'The gateway blocks our requests']],
];

export function errorForCode(code: number): FeedError {
  const [fault, cause] = CODES[code] ?? ['passing', 'The feed has a fault'];
  return new FeedError(fault, `${cause} (code ${code})`);
}

export function errorForOtherBody(body: string, status: number): FeedError {
  const [fault, cause] = PLAIN_TEXTS.find(([pattern]) =>
    pattern.test(body.trimStart()),
  )?.[1] ?? ['passing', "The reply is cut short or is not the feed's XML"];
  return new FeedError(fault, `${cause} (HTTP ${status})`);
}
