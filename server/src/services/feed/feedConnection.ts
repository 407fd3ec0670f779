import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Month } from '@jipkkachi/core';
import PQueue from 'p-queue';
import type { Config } from '../../config.ts';
import { FeedError } from './feedError.ts';

export const FEED_PATH =
  '/1613000/RTMSDataSvcAptTradeDev/getRTMSDataSvcAptTradeDev';
/** Enough to keep the default rate up when a page takes over a second. */
export const MAX_OPEN_REQUESTS = 32;

const ROWS_PER_PAGE = 9999;
// The gateway blocks requests that do not look like a browser's or a crawler's.
const USER_AGENT = 'Mozilla/5.0 (compatible; Jipkkachi/1.0)';

export interface PageAddress {
  district: string;
  month: Month;
  pageNo: number;
}

export interface FeedLimits {
  maxRequests?: number;
  signal?: AbortSignal;
}

export function serviceKeyOf({ MOLIT_SERVICE_KEY }: Config): string {
  if (!MOLIT_SERVICE_KEY) {
    throw new Error('Bad configuration: MOLIT_SERVICE_KEY is not set');
  }
  // The portal shows an encoded and a decoded form; only the first has a %.
  return unescape(MOLIT_SERVICE_KEY);
}

/** One run's requests: paced, bounded, timed out and counted. */
export class FeedConnection {
  requests = 0;
  quotaRemaining: number | null = null;
  stoppedBy: FeedError | undefined;

  private readonly key: string;
  private readonly queue = new PQueue({ concurrency: MAX_OPEN_REQUESTS });
  private nextStart = 0;

  constructor(
    private readonly config: Config,
    private readonly limits: FeedLimits = {},
  ) {
    this.key = serviceKeyOf(config);
  }

  /** Requests that are under way finish; no other starts. */
  stop(reason: FeedError): void {
    this.stoppedBy ??= reason;
  }

  /** `read` runs before the next request starts, so it can stop that one. */
  get<Result>(
    address: PageAddress,
    read: (body: string, status: number) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.add(
      async () => {
        await this.awaitTurn();
        const { body, status } = await this.download(address);
        return read(body, status);
      },
      { throwOnTimeout: true },
    );
  }

  // Evenly spaced: bursts on both sides of a second would double the rate.
  private async awaitTurn(): Promise<void> {
    this.assertOpen();
    const now = performance.now();
    const start = Math.max(now, this.nextStart);
    this.nextStart = start + 1000 / this.config.MOLIT_REQUESTS_PER_SECOND;
    if (start - now >= 1) await sleep(start - now);
    this.assertOpen();
    if (this.requests >= (this.limits.maxRequests ?? Infinity)) {
      this.stop(new FeedError('budget', 'The spare quota is spent'));
      this.assertOpen();
    }
    this.requests += 1;
  }

  private assertOpen(): void {
    if (this.limits.signal?.aborted) {
      this.stop(new FeedError('shutdown', 'The process was told to stop'));
    }
    if (this.stoppedBy) throw this.stoppedBy;
  }

  private urlOf({ district, month, pageNo }: PageAddress): string {
    const query = new URLSearchParams({
      serviceKey: this.key,
      LAWD_CD: district,
      DEAL_YMD: month.replace('-', ''),
      pageNo: String(pageNo),
      numOfRows: String(ROWS_PER_PAGE),
    });
    return `${this.config.MOLIT_BASE_URL.replace(/\/$/, '')}${FEED_PATH}?${query}`;
  }

  private async download(
    address: PageAddress,
  ): Promise<{ body: string; status: number }> {
    const timeout = AbortSignal.timeout(this.config.MOLIT_TIMEOUT_MS);
    try {
      const response = await fetch(this.urlOf(address), {
        headers: { 'User-Agent': USER_AGENT },
        signal: timeout,
      });
      const left = parseInt(
        response.headers.get('x-ratelimit-remaining') ?? '',
      );
      if (left >= 0) {
        this.quotaRemaining = Math.min(left, this.quotaRemaining ?? left);
      }
      return { body: await response.text(), status: response.status };
    } catch (error) {
      // Only the code is kept: the error's own wording can hold the URL.
      const { cause } = error as { cause?: { code?: string } };
      throw new FeedError(
        'passing',
        timeout.aborted
          ? 'The feed did not answer in time'
          : `The feed cannot be reached (${cause?.code ?? 'network error'})`,
      );
    }
  }
}
