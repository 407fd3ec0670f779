import { expect, test, vi } from 'vitest';
import { onPushTap, routeOfPush } from '../../../app/src/services/pushTaps.ts';
import { createTapRelay } from '../../../app/src/services/tapRelay.ts';

test.each([
  [
    { kind: 'record', complexId: 'a', dealId: '7' },
    'Complex',
    { complexId: 'a', dealId: '7' },
  ],
  [{ complexId: 'a', alertId: 'x' }, 'Complex', { complexId: 'a' }],
  [{ kind: 'summary' }, 'Inbox', undefined],
  [
    { kind: 'morning', regionCode: '11000' },
    'Tabs',
    { screen: 'Report', params: { regionCode: '11000' } },
  ],
  [{ kind: 'morning' }, 'Tabs', { screen: 'Report' }],
])('%j opens %s', (push, name, params) => {
  expect(routeOfPush(push)).toEqual({ name, params });
});

test('a tap before the app listens is kept, and its echoes are ignored', () => {
  const [system, vendor] = [createTapRelay(), createTapRelay()];
  const opened = vi.fn();
  let now = 0;
  system.report({ kind: 'summary' });
  onPushTap(
    {
      clock: () => new Date(now),
      notifications: { onOpen: system.listen },
      pushGateway: { onOpen: vendor.listen },
    },
    opened,
  );
  system.report({ kind: 'summary' });
  vendor.report({ kind: 'summary' });
  expect(opened).toHaveBeenCalledTimes(1);

  now += 60_000;
  system.report({ kind: 'summary' });
  vendor.report({ complexId: 'a', alertId: 'x' });
  vendor.report({ complexId: 'a', alertId: 'y' });
  expect(opened).toHaveBeenCalledTimes(4);
});
