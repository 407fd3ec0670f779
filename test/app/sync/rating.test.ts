import { afterEach, expect, test, vi } from 'vitest';
import { countOpens } from '../../../app/src/store/countOpens.ts';
import { createFakeApi } from '../../support/fakeApi.ts';
import { testPhone } from '../../support/testPhone.ts';

const AppState = vi.hoisted(() => ({
  currentState: 'active',
  change: undefined,
  addEventListener(_event, listener) {
    AppState.change = listener;
    return { remove() {} };
  },
}));
vi.mock('react-native', () => ({ AppState }));
afterEach(() => void vi.useRealTimers());

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

async function start(options = {}) {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  const clock = () => new Date();
  const requestReview = vi.fn(async () => {});
  const phone = await testPhone({
    api: createFakeApi().api,
    clock,
    requestReview,
    ...options,
  });

  async function launch(times = 1, state = 'active') {
    for (let count = 0; count < times; count++) {
      await phone.restart();
      AppState.currentState = state;
      countOpens(phone.store, clock);
      await vi.advanceTimersByTimeAsync(MINUTE);
    }
  }
  async function comeBackAfter(awayMs) {
    AppState.change('background');
    await vi.advanceTimersByTimeAsync(awayMs);
    AppState.change('active');
    await vi.advanceTimersByTimeAsync(MINUTE);
  }
  return {
    launch,
    comeBackAfter,
    prompts: () => requestReview.mock.calls.length,
  };
}

test('the prompt comes after the fifth open, then not for 90 days', async () => {
  const { launch, comeBackAfter, prompts } = await start();
  await launch(4);
  expect(prompts()).toBe(0);
  await launch();
  expect(prompts()).toBe(1);

  await launch(5);
  await comeBackAfter(89 * DAY);
  expect(prompts()).toBe(1);
  await comeBackAfter(DAY);
  expect(prompts()).toBe(2);
});

test('a quick return is no open, and neither is a background launch', async () => {
  const { launch, comeBackAfter, prompts } = await start();
  await launch(4);
  await comeBackAfter(MINUTE);
  await launch(3, 'background');
  expect(prompts()).toBe(0);

  await comeBackAfter(MINUTE);
  expect(prompts()).toBe(1);
});

test('it never comes on the first-launch screen', async () => {
  const { launch, prompts } = await start({ isWelcomed: false });
  await launch(6);
  expect(prompts()).toBe(0);
});
