import BackgroundFetch from 'react-native-background-fetch';

/** The shortest that the systems allow. They often wait longer. */
const INTERVAL_MINUTES = 15;

/** Has the system run `work` now and then; on Android, even with the app closed. */
export function scheduleBackgroundWork(work: () => Promise<void>): void {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);

  async function run(taskId: string): Promise<void> {
    try {
      await work();
    } catch {
      // Nothing was acknowledged, so the next run finds the same work.
    }
    finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    run,
    finish,
  ).catch(() => {
    // Background refresh is off for this app, which still collects when opened.
  });
}
