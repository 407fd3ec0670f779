import { afterAll, beforeEach, expect, test } from 'vitest';
import { syncInBackground } from '../../../app/src/store/sync/refresh.ts';
import {
  changeSettings,
  removeFavorite,
  resetDevice,
} from '../../../app/src/store/userActions.ts';
import { losing, OFFLINE, ONLINE, phoneIn } from '../../support/testPhone.ts';
import { filing, MAPO, startWorld } from '../../support/world.ts';

const world = await startWorld({ districts: [MAPO] });
afterAll(world.stop);
world.feed.add(...['a', 'b', 'c'].map(complexId => filing({ complexId })));
await world.loadQuickly();

const forgetAll = () => world.sql('delete from devices');
const deviceIds = async () =>
  (await world.sql('select id from devices')).map(({ id }) => id);
const favorites = () =>
  world.sql('select complex_id, alerts_on from favorites order by 1');
beforeEach(async () => void (await forgetAll()));

test('nothing is registered before the welcome screen is passed', async () => {
  const phone = await phoneIn(world, { isWelcomed: false });
  await phone.sync();
  await phone.dispatch(syncInBackground());
  expect(phone.calls).toEqual([]);
});

test.each([
  ['offline', OFFLINE],
  ['unanswered', losing('registerDevice', 'replyLost')],
])('a first launch that was %s registers later, once', async (_name, link) => {
  const phone = await phoneIn(world, { link });
  phone.favorite('a');
  await phone.restart();
  phone.link = ONLINE;
  await phone.sync();

  expect(await deviceIds()).toEqual([phone.state().id]);
  expect(await favorites()).toEqual([{ complex_id: 'a', alerts_on: true }]);
});

test('a forgotten device gets back its favorites and settings, across a lost reply', async () => {
  const phone = await phoneIn(world);
  const { id } = phone.state();
  phone.favorite('a', { alertsOn: false });
  phone.favorite('b');
  await phone.dispatch(
    changeSettings({ quietStart: '23:00', quietEnd: '06:00' }),
  );

  await forgetAll();
  phone.link = losing('registerDevice', 'replyLost');
  phone.dispatch(removeFavorite('b'));
  phone.favorite('c');
  await phone.sync();
  await phone.restart();
  phone.link = ONLINE;
  await phone.sync();

  expect(
    await world.sql('select id, quiet_start, language from devices'),
  ).toEqual([{ id, quiet_start: '23:00', language: 'en' }]);
  expect(await favorites()).toEqual([
    { complex_id: 'a', alerts_on: false },
    { complex_id: 'c', alerts_on: true },
  ]);
});

test('a background run also restores a forgotten device', async () => {
  const phone = await phoneIn(world);
  phone.favorite('a');
  await phone.sync();
  await forgetAll();
  await phone.dispatch(syncInBackground());
  expect(await favorites()).toHaveLength(1);
});

test.each(['requestLost', 'replyLost'])(
  'a reset with its %s ends with a new id, and restores nothing',
  async fate => {
    const phone = await phoneIn(world);
    const oldId = phone.state().id;
    phone.favorite('a');
    await phone.dispatch(changeSettings({ morningReport: false }));

    phone.link = losing('deleteDevice', fate);
    await phone.dispatch(resetDevice());
    expect(phone.notices).toEqual(['resetWaiting']);
    expect(phone.favorite('b')).toBe(false);
    expect(phone.favoriteIds()).toEqual(['a']);

    await phone.restart();
    phone.link = ONLINE;
    await phone.sync();
    expect(phone.notices.at(-1)).toBe('resetDone');
    expect(phone.state().id).not.toBe(oldId);
    expect(phone.state().settings.morningReport).toBe(true);
    expect(phone.favoriteIds()).toEqual([]);
    expect(await deviceIds()).toEqual([phone.state().id]);
    expect(await favorites()).toEqual([]);
  },
);

test('a reset that cannot be noted on the phone is not sent', async () => {
  const phone = await phoneIn(world);
  await phone.restart();
  phone.brokenStorage = 'device';
  await phone.dispatch(resetDevice());
  expect(phone.calls).not.toContain('deleteDevice');
  expect(phone.notices).toContain('notStored');
});
