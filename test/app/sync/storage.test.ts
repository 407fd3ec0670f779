import { expect, test, vi } from 'vitest';
import { createDeviceId } from '../../../app/src/services/deviceId.ts';
import { fetchAndSave, readSaved } from '../../../app/src/store/copies.ts';
import { askForPermission } from '../../../app/src/store/userActions.ts';
import { createFakeApi, LAST_DEAL_ID } from '../../support/fakeApi.ts';
import { OFFLINE, ONLINE, testPhone } from '../../support/testPhone.ts';

const REPORT = { name: 'report', arg: { region: '00000' } };
const page = (complexId, dealId?) => ({
  name: 'complex',
  arg: { complexId, dealId },
});
const pagesOn = phone =>
  [...phone.disk.cache.keys()].filter(key => key.startsWith('complex/'));

/** Has a saved report, one favorite that the server knows, and one unsent. */
async function usedPhone() {
  const fake = createFakeApi();
  const phone = await testPhone({ api: fake.api });
  await phone.dispatch(fetchAndSave(REPORT));
  phone.favorite('sent');
  await phone.sync();
  phone.link = OFFLINE;
  phone.favorite('unsent');
  await phone.restart();
  return { fake, phone, id: phone.state().id };
}

test('the id is made of secure random bytes', () => {
  vi.spyOn(crypto, 'getRandomValues').mockImplementationOnce(bytes =>
    bytes.fill(0xab),
  );
  expect(createDeviceId()).toBe('abababab-abab-4bab-abab-abababababab');
});

test('a saved report is there after a restart, with its time', async () => {
  const { phone } = await usedPhone();
  expect(await phone.dispatch(readSaved(REPORT))).toMatchObject({
    savedAt: '2026-08-15T00:00:00.000Z',
    data: { regionCode: '00000', dealCount: 1 },
  });
});

const rewrite = (values, key, change) =>
  values.set(key, change(values.get(key)));

test.each([
  [
    'a cut index',
    ({ disk }) => rewrite(disk.cache, 'index', text => text.slice(0, 20)),
  ],
  [
    'an older format',
    ({ disk }) =>
      rewrite(disk.cache, 'index', text =>
        text.replace('"version":1', '"version":0'),
      ),
  ],
  [
    'a reply of another shape',
    ({ disk }) =>
      rewrite(disk.cache, 'report/00000//', text =>
        text.replace('dealCount', 'deals'),
      ),
  ],
  ['a cache that cannot be opened', phone => (phone.brokenStorage = 'cache')],
])('%s loses the cache, not the id or the queue', async (_name, damage) => {
  const { phone, id } = await usedPhone();
  damage(phone);
  await phone.restart();

  expect(await phone.dispatch(readSaved(REPORT))).toBeNull();
  expect(phone.state().id).toBe(id);
  expect(phone.favoriteIds()).toEqual(['unsent', 'sent']);
});

test('damage to all else that is stored spares the id and the queue', async () => {
  const { fake, phone, id } = await usedPhone();
  for (const key of phone.disk.device.keys()) {
    if (key !== 'id' && key !== 'queue') phone.disk.device.set(key, '{"cut');
  }
  rewrite(phone.disk.device, 'queue', text =>
    text
      .replace('[', '[{"type":"unheardOf"},')
      .replace('"lastDeal":null', '"lastDeal":{"old":1}'),
  );
  await phone.restart();
  phone.link = ONLINE;
  await phone.dispatch(askForPermission());

  expect([...fake.devices.get(id).favorites.keys()]).toEqual([
    'sent',
    'unsent',
  ]);
  expect(phone.favoriteIds()).toEqual(['unsent', 'sent']);
});

test('storage that cannot be read is not taken for a fresh install', async () => {
  const { phone, id } = await usedPhone();
  phone.brokenStorage = 'device';
  await expect(phone.restart()).rejects.toThrow('Storage failed');

  phone.brokenStorage = undefined;
  await phone.restart();
  expect(phone.state().id).toBe(id);
});

test('a failed write is told, and made up for by the next', async () => {
  const { phone } = await usedPhone();
  phone.brokenStorage = 'device';
  phone.favorite('third');
  await expect.poll(() => phone.notices).toEqual(['notStored']);

  phone.brokenStorage = undefined;
  phone.favorite('fourth');
  await phone.restart();
  expect(phone.favoriteIds()).toEqual(['fourth', 'third', 'unsent', 'sent']);
});

test("the cache keeps thirty recent pages, and every favorite's", async () => {
  const phone = await testPhone({ api: createFakeApi().api });
  for (let index = 0; index < 50; index++) phone.favorite(`favorite${index}`);
  await expect.poll(() => pagesOn(phone)).toHaveLength(50);
  for (let index = 0; index < 40; index++)
    await phone.dispatch(fetchAndSave(page(`seen${index}`)));
  await phone.restart();

  expect(pagesOn(phone)).toHaveLength(80);
  expect(
    await phone.dispatch(readSaved(page('favorite0', LAST_DEAL_ID))),
  ).not.toBeNull();
  expect(await phone.dispatch(readSaved(page('seen10')))).not.toBeNull();
  expect(await phone.dispatch(readSaved(page('seen1')))).toBeNull();
});

test('start-up reads no saved page, and fetches none again', async () => {
  const { phone } = await usedPhone();
  phone.link = ONLINE;
  await phone.sync();
  await expect.poll(() => pagesOn(phone)).toHaveLength(2);

  const reads = vi.spyOn(phone.disk.cache, 'get');
  phone.calls = [];
  await phone.restart();
  await phone.sync();
  await phone.restart();
  expect(reads.mock.calls.flat()).toEqual(['index', 'index']);
  expect(phone.calls).not.toContain('getComplex');
});
