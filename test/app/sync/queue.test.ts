import { expect, test } from 'vitest';
import {
  changeSettings,
  pickReportRegion,
  putFavorite,
  removeFavorite,
} from '../../../app/src/store/userActions.ts';
import {
  createFakeApi,
  interceptCalls,
  refusal,
} from '../../support/fakeApi.ts';
import { losing, ONLINE, testPhone } from '../../support/testPhone.ts';

async function start(options = {}) {
  const fake = createFakeApi();
  const phone = await testPhone({ api: fake.api, ...options });
  const onServer = () => fake.devices.get(phone.state().id);
  return {
    fake,
    phone,
    onServer,
    serverIds: () => [...onServer().favorites.keys()],
  };
}

const fifty = Array.from({ length: 50 }, (_, index) => `c${index}`);

test('changes show at once, survive a restart and replay in order', async () => {
  const { fake, phone, onServer, serverIds } = await start();
  fake.timesOut = true;
  phone.favorite('a');
  phone.favorite('b');
  phone.favorite('b', { alertsOn: false, sizeBands: ['le60'] });
  phone.dispatch(removeFavorite('a'));
  expect(phone.favoriteIds()).toEqual(['b']);

  await phone.restart();
  expect(phone.favoriteIds()).toEqual(['b']);
  expect(serverIds()).toEqual([]);

  fake.timesOut = false;
  await phone.sync();
  expect([...onServer().favorites.values()]).toMatchObject([
    { complexId: 'b', alertsOn: false, sizeBands: ['le60'] },
  ]);
  expect(phone.state().queue).toEqual([]);
});

test('a 51st is turned down offline too, but a switch among the fifty is not', async () => {
  const { fake, phone } = await start();
  fake.timesOut = true;
  fifty.forEach(id => phone.favorite(id));

  expect(phone.favorite('extra')).toBe(false);
  expect(phone.favorite('c0', { alertsOn: false })).toBe(true);
  expect(phone.notices).toEqual(['favoritesFull']);
  expect(phone.favoriteIds()).toHaveLength(50);
});

test("the server's 409 drops that change and no other", async () => {
  const { fake, phone, serverIds } = await start();
  const elsewhere = fake.api(phone.state().id);
  for (const id of fifty)
    await elsewhere.putFavorite(id, { alertsOn: true, sizeBands: ['le60'] });

  phone.favorite('extra');
  phone.dispatch(removeFavorite('c0'));
  await phone.sync();

  expect(phone.notices).toEqual(['favoritesFull']);
  expect(serverIds()).toEqual(fifty.slice(1));
  expect(phone.favoriteIds()).toHaveLength(49);
});

test.each([
  [503, { message: 'Later' }, ['a'], ['showingSaved']],
  [429, { message: 'Too many requests' }, ['a'], ['showingSaved']],
  [403, '<h1>Blocked by the proxy</h1>', ['a'], ['showingSaved']],
  [404, { message: 'No such complex' }, [], ['No such complex']],
])(
  'after a %i with %j, the phone still has %j',
  async (status, body, kept, notices) => {
    const fake = createFakeApi();
    const api = id =>
      interceptCalls(fake.api(id), (name, call) => {
        if (name === 'putFavorite') throw refusal(status, body);
        return call();
      });
    const phone = await testPhone({ api });
    phone.favorite('a');
    await phone.sync();
    expect(phone.favoriteIds()).toEqual(kept);
    expect(phone.notices).toEqual(notices);
  },
);

test('an undone removal returns to its place', async () => {
  let day = 0;
  const { phone } = await start({ clock: () => new Date(2026, 8, ++day) });
  ['a', 'b', 'c'].forEach(id => phone.favorite(id));
  await phone.sync();
  const [, middle] = phone.favorites();

  phone.dispatch(removeFavorite('b'));
  await phone.sync();
  phone.dispatch(putFavorite(middle));
  await phone.sync();
  expect(phone.favoriteIds()).toEqual(['c', 'b', 'a']);
});

test('a setting shows only once the server has confirmed it', async () => {
  const { phone } = await start();
  phone.link = losing('changeDevice', 'replyLost');
  await phone.dispatch(changeSettings({ notifyRecord: false }));
  expect(phone.state().settings.notifyRecord).toBe(true);
  expect(phone.notices).toEqual(['notSaved']);

  phone.link = ONLINE;
  await phone.sync();
  expect(phone.state().settings.notifyRecord).toBe(false);
});

test('the language and the region reach the server, also if picked offline', async () => {
  const { fake, phone, onServer } = await start();
  await phone.dispatch(pickReportRegion('11000'));
  expect(onServer().device).toMatchObject({
    language: 'en',
    reportRegionCode: '11000',
  });

  fake.timesOut = true;
  await phone.dispatch(pickReportRegion('11440'));
  await phone.restart();
  fake.timesOut = false;
  await phone.sync();
  expect(onServer().device.reportRegionCode).toBe('11440');
});

test('the push address follows the gateway, and a failing gateway stops nothing', async () => {
  const pushGateway = {
    requestPermission: async () => true,
    getToken: async () => 'first',
  };
  const { phone, onServer, serverIds } = await start({ pushGateway });
  expect(onServer().device.pushToken).toBe('first');
  expect(phone.calls).not.toContain('getDuePushes');

  pushGateway.getToken = () => Promise.reject(new Error('No service'));
  phone.favorite('a');
  await phone.sync();
  expect(onServer().device.pushToken).toBeNull();
  expect(phone.calls).toContain('getDuePushes');
  expect(serverIds()).toEqual(['a']);
});

test('one outage gets one toast', async () => {
  const { fake, phone } = await start();
  phone.favorite('a');
  await phone.sync();

  for (const timesOut of [true, true, false, true]) {
    fake.timesOut = timesOut;
    await phone.sync();
  }
  expect(phone.notices).toEqual(['showingSaved', 'showingSaved']);
});
