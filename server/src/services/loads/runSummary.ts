import { secondsSince, type Logger } from '../../log.ts';
import type { Transition } from '../deals/applyDifferences.ts';
import type { FeedError } from '../feed/feedError.ts';
import type { MonthRead } from '../feed/readMonth.ts';
import type { Published } from './publishDistrict.ts';

/** Adds up a load or a backfill for the one line that it ends in. */
export class RunSummary {
  monthsRead = 0;
  rows = 0;
  skippedRows = 0;
  requests = 0;
  alerts = 0;
  stoppedBy: FeedError | undefined;
  readonly deals: Record<Transition['kind'], number> = {
    news: 0,
    history: 0,
    returned: 0,
    cancelled: 0,
    unlisted: 0,
  };
  readonly failedDistricts = new Set<string>();
  readonly causes = new Set<string>();
  private readonly began = performance.now();

  get failed(): boolean {
    return this.causes.size > 0;
  }

  add(reads: MonthRead[], published: Published): void {
    for (const { sales, skippedRows } of reads) {
      this.monthsRead += 1;
      this.rows += sales.length;
      this.skippedRows += skippedRows;
    }
    for (const { kind } of published.transitions) this.deals[kind] += 1;
    this.alerts += published.alerts;
  }

  write(log: Logger, run: 'load' | 'backfill', details: object): void {
    const { monthsRead, rows, skippedRows, requests, deals, alerts } = this;
    const line = {
      ...details,
      requests,
      monthsRead,
      rows,
      skippedRows,
      deals,
      alerts,
      seconds: secondsSince(this.began),
      peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
      failedDistricts: [...this.failedDistricts].sort(),
    };
    if (this.failed) {
      log.error({ ...line, causes: [...this.causes] }, `${run} failed`);
    } else {
      log.info(line, `${run} ${this.stoppedBy ? 'paused' : 'finished'}`);
    }
  }
}
