import { setImmediate as nextTick } from 'node:timers/promises';
import { SIZE_BANDS } from '@jipkkachi/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  removeFavorite,
  resetDevice,
} from '../../../app/src/store/userActions.ts';
import { OFFLINE, ONLINE, phoneIn } from '../../support/testPhone.ts';
import { filing, MAPO, testWorld } from '../../support/world.ts';

const COMPLEXES = ['a', 'b', 'c'];
const REFUSED = 'unknown to the server';

const complexId = fc.constantFrom(...COMPLEXES, REFUSED);
const options = fc.record({
  alertsOn: fc.boolean(),
  sizeBands: fc.subarray([...SIZE_BANDS], { minLength: 1 }),
});
const step = (weight, name, ...args) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});
const steps = fc.array(
  fc.oneof(
    step(8, 'put', complexId, options),
    step(4, 'remove', complexId),
    step(5, 'sync'),
    step(3, 'restart'),
    step(2, 'connect', fc.boolean()),
    step(1, 'forget'),
    step(1, 'reset'),
  ),
  { minLength: 1, maxLength: 30, size: 'max' },
);
const fates = fc.array(
  fc.constantFrom(
    'answered',
    'answered',
    'answered',
    'requestLost',
    'replyLost',
  ),
  { maxLength: 60, size: 'max' },
);

const optionsById = favorites =>
  new Map(
    favorites.map(({ complexId, alertsOn, sizeBands }) => [
      complexId,
      { alertsOn, sizeBands },
    ]),
  );

test('after any changes, restarts and lost replies, phone and server hold what the user chose', async () => {
  const world = await testWorld({ districts: [MAPO] });
  world.feed.add(...COMPLEXES.map(complexId => filing({ complexId })));
  await world.loadQuickly();
  const forget = () => world.sql('delete from devices');

  async function play(steps, fates) {
    await forget();
    const remaining = [...fates];
    const unreliable = () => remaining.shift() ?? 'answered';
    const phone = await phoneIn(world, { link: unreliable });
    const chosen = new Map();

    const actions = {
      put: (id, options) =>
        phone.favorite(id, options) && chosen.set(id, { ...options }),
      remove: id => phone.dispatch(removeFavorite(id)) && chosen.delete(id),
      sync: phone.sync,
      restart: phone.restart,
      connect: isConnected => (phone.link = isConnected ? unreliable : OFFLINE),
      forget,
      reset() {
        void phone.dispatch(resetDevice());
        chosen.clear();
      },
    };
    for (const [name, ...args] of steps) {
      await actions[name](...args);
      await nextTick();
    }

    phone.link = ONLINE;
    await phone.sync();

    const { id, queue } = phone.state();
    const { body } = await world.call('GET', `/devices/${id}/favorites`, {
      device: id,
    });
    chosen.delete(REFUSED);
    expect(optionsById(body.favorites)).toEqual(chosen);
    expect(optionsById(phone.favorites())).toEqual(chosen);
    expect(queue).toEqual([]);
    expect(await world.sql('select id from devices')).toEqual([{ id }]);
    await phone.restart();
  }

  await fc.assert(fc.asyncProperty(steps, fates, play), {
    seed: 20260815,
    numRuns: 50,
  });
});
