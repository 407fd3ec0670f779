import type { Context } from '../../context.ts';
import { messageOf } from '../../log.ts';
import { linkNewComplexes } from '../facts/linkNewComplexes.ts';
import { RunSummary } from './runSummary.ts';

export interface RunOptions {
  /** All of them by default. */
  districts?: string[];
  signal?: AbortSignal;
  onProgress?(monthsTried: number, monthCount: number): void;
}

/** However the work ends, the run ends in its one log line. */
export async function summarizeRun(
  context: Context,
  run: 'load' | 'backfill',
  details: object,
  work: (summary: RunSummary) => Promise<void>,
): Promise<RunSummary> {
  const summary = new RunSummary();
  try {
    await work(summary);
    // Even if this run added none: a killed one before it may have.
    await linkNewComplexes(context);
  } catch (error) {
    summary.causes.add(messageOf(error));
  }
  summary.write(context.log, run, details);
  return summary;
}
