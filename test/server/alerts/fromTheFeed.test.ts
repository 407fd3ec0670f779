import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startRelay } from '../../../dev/relay/startRelay.ts';
import { deliverPushes } from '../../../server/src/services/alerts/delivery.ts';
import { filing, GANGNAM, MAPO, testWorld } from '../../support/world.ts';
import { kindsOf } from './stage.ts';

const inGangnam = changes =>
  filing({ district: GANGNAM, complexId: '11680-1', ...changes });

/** Two devices that follow two complexes: one by relay, one that collects. */
async function followers() {
  const relay = await startRelay();
  onTestFinished(relay.stop);
  const world = await testWorld({
    districts: [MAPO, GANGNAM],
    env: { PUSH_RELAY_URL: relay.url },
  });
  world.feed.add(filing(), inGangnam({}));
  await world.loadQuickly();

  const [addressed, collector] = [randomUUID(), randomUUID()];
  const call = async (device, method, path, body?) =>
    (await world.call(method, `/devices${path}`, { device, body })).body;
  for (const [id, pushToken] of [[addressed, 'address'], [collector]]) {
    await call(id, 'POST', '', { id, platform: 'ios', pushToken });
    await call(id, 'PUT', `/${id}/favorites/11440-1`);
    await call(id, 'PUT', `/${id}/favorites/11680-1`);
  }
  world.setNow('2026-08-10 05:00');

  const read = list => call(collector, 'GET', `/${collector}/${list}`);
  const inbox = async () => (await read('alerts')).alerts;
  return {
    world,
    inbox,
    /** The kinds of all pushes so far, which both ways must agree on. */
    async pushed() {
      await deliverPushes(world.context);
      const collected = kindsOf((await read('pushes')).messages);
      expect(collected.sort()).toEqual(kindsOf(relay.messages).sort());
      return kindsOf(relay.messages);
    },
    /** Starts a load that hangs on Gangnam until the result is called. */
    async stalledLoad(alertCount) {
      const gate = new EventEmitter();
      const [stalled, opened] = [once(gate, 'stall'), once(gate, 'open')];
      world.feed.intercept = async ({ district, month }) => {
        if (district !== GANGNAM || month !== '2026-07') return;
        gate.emit('stall');
        await opened;
      };
      const load = world.loadQuickly();
      await stalled;
      await expect.poll(inbox).toHaveLength(alertCount);
      return () => gate.emit('open') && load;
    },
  };
}

describe('alerts from real loads', () => {
  it('announce a deal once, and mark it when it is cancelled', async () => {
    const { world, inbox, pushed } = await followers();
    const record = filing({ priceManwon: 126_000 });
    world.feed.add(record, filing({ priceManwon: 130_000, cancelled: true }));
    await world.loadQuickly();
    expect(await pushed()).toEqual(['record']);

    world.feed.cancel(record);
    await world.loadQuickly();
    expect(await inbox()).toMatchObject([{ deal: { cancelled: true } }]);

    world.feed.add(record);
    await world.loadQuickly();
    expect(await inbox()).toMatchObject([{ deal: { cancelled: false } }]);
    expect(await pushed()).toEqual(['record']);
  });

  it('wait for the end of the load, so that records go first', async () => {
    const { world, pushed, stalledLoad } = await followers();
    world.feed.add(filing({ floor: 3 }), inGangnam({ priceManwon: 126_000 }));
    const finish = await stalledLoad(1);
    expect(await pushed()).toEqual([]);
    await finish();
    expect(await pushed()).toEqual(['record', 'newDeal']);
  });

  it('wait no longer than 15 minutes, even across two loads', async () => {
    const { world, pushed, stalledLoad } = await followers();
    world.feed.add(filing({ floor: 3 }));
    await world.loadQuickly();
    world.setNow('2026-08-10 05:10');
    world.feed.add(filing({ floor: 4 }));
    const finish = await stalledLoad(2);
    for (const [time, count] of [
      ['05:14', 0],
      ['05:15', 1],
      ['05:25', 2],
    ]) {
      world.setNow(`2026-08-10 ${time}`);
      expect(await pushed()).toHaveLength(count);
    }
    await finish();
  });
});
