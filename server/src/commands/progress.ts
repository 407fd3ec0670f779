import { Presets, SingleBar } from 'cli-progress';

/** Draws a bar while `work` runs. It stays silent unless on a terminal. */
export async function withProgress<Result>(
  label: string,
  work: (report: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{label} {bar} {percentage}%, {eta_formatted} left',
      clearOnComplete: true,
      stopOnComplete: true,
      linewrap: true,
      etaBuffer: 500,
    },
    Presets.shades_classic,
  );
  try {
    return await work((done, total) => {
      if (!bar.isActive && done < total) bar.start(total, done, { label });
      bar.update(done);
    });
  } finally {
    bar.stop();
  }
}
