import { expect, test } from 'vitest';
import { syncInBackground } from '../../../app/src/store/sync/refresh.ts';
import { losing, ONLINE, phoneIn } from '../../support/testPhone.ts';
import { filing, MAPO, testWorld } from '../../support/world.ts';

/** A phone with no push address, whose favorite has just set a record. */
async function recordFiled() {
  const world = await testWorld({ districts: [MAPO] });
  world.feed.add(filing());
  await world.loadQuickly();
  const phone = await phoneIn(world);
  phone.favorite(filing().complexId);
  await phone.sync();
  await phone.restart();

  world.setNow('2026-08-10 05:00');
  world.feed.add(filing({ dealDate: '2026-08-01', priceManwon: 126_000 }));
  await world.load();
  return {
    phone,
    wake: () => phone.dispatch(syncInBackground()),
    statuses: async () =>
      (await world.sql('select status from alerts')).map(
        ({ status }) => status,
      ),
  };
}

test('a device with no push address collects an alert once', async () => {
  const { phone, wake, statuses } = await recordFiled();
  await Promise.all([wake(), phone.sync()]);
  await wake();

  expect(phone.shownPushes).toMatchObject([
    {
      title: expect.stringContaining('Record high'),
      silent: true,
      data: { kind: 'record' },
    },
  ]);
  expect(await statuses()).toEqual(['sent']);
});

test.each(['requestLost', 'replyLost'])(
  'it is still once if the acknowledgement has its %s',
  async fate => {
    const { phone, wake, statuses } = await recordFiled();
    phone.link = losing('acknowledgePushes', fate);
    await wake();
    await phone.restart();
    phone.link = ONLINE;
    await wake();

    expect(phone.shownPushes).toHaveLength(1);
    expect(await statuses()).toEqual(['sent']);
  },
);

test('without permission, a push waits until it can be shown', async () => {
  const { phone, wake, statuses } = await recordFiled();
  phone.isPermitted = false;
  await wake();
  expect(await statuses()).toEqual(['queued']);

  phone.isPermitted = true;
  await wake();
  expect(phone.shownPushes).toHaveLength(1);
});

test('a background run with nothing due is one request', async () => {
  const { phone, wake } = await recordFiled();
  await wake();
  phone.calls = [];
  await wake();
  expect(phone.calls).toEqual(['getDuePushes']);
});
