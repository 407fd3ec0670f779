import { beforeEach, expect, test, vi } from 'vitest';
import { scheduleBackgroundWork } from '../../../app/src/phone/backgroundFetch.ts';

const library = vi.hoisted(() => ({
  NETWORK_TYPE_ANY: 1,
  configure: vi.fn(async () => 2),
  finish: vi.fn(),
  registerHeadlessTask: vi.fn(),
}));
vi.mock('react-native-background-fetch', () => ({ default: library }));
beforeEach(() => void vi.resetAllMocks());

function schedule(work) {
  scheduleBackgroundWork(work);
  const [config, onEvent, onTimeout] = library.configure.mock.lastCall;
  const [headless] = library.registerHeadlessTask.mock.lastCall;
  return { config, onEvent, onTimeout, headless };
}

test('the work outlives the app and a reboot, and ends before its task does', async () => {
  const finishedDuringWork = [];
  const { config, onEvent } = schedule(async () => {
    await Promise.resolve();
    finishedDuringWork.push(library.finish.mock.calls.length);
  });
  await onEvent('task');

  expect(config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
  expect(finishedDuringWork).toEqual([0]);
  expect(library.finish.mock.calls).toEqual([['task']]);
});

test('a failure and a timeout finish their tasks too', async () => {
  const work = vi.fn(() => Promise.reject(new Error('Storage is locked')));
  const { onEvent, onTimeout, headless } = schedule(work);
  await onEvent('a');
  onTimeout('b');
  await headless({ taskId: 'c', timeout: false });
  await headless({ taskId: 'd', timeout: true });

  expect(library.finish.mock.calls.flat()).toEqual(['a', 'b', 'c', 'd']);
  expect(work).toHaveBeenCalledTimes(2);
});
