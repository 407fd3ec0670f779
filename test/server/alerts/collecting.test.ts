import { describe, expect, it, vi } from 'vitest';
import { deals, idsOf, RECORD, times, useStage } from './stage.ts';

const stage = useStage();

const collector = () => stage.phone({ pushToken: null });

describe('a device with no push address', () => {
  it('gets the same message until its acknowledgement arrives', async () => {
    const phone = await collector();
    await stage.file({});
    const shown = await phone.collect();
    expect(shown).toHaveLength(1);
    stage.wait(15);
    expect(await phone.collect()).toEqual(shown);
    expect(await phone.statuses()).toEqual(['queued']);
    await phone.acknowledge(shown);
    await phone.acknowledge(shown);
    expect(await phone.collect()).toEqual([]);
    expect(await phone.statuses()).toEqual(['sent']);
  });

  it('stays within the cap when an acknowledgement is lost', async () => {
    const phone = await collector();
    await stage.file(...deals(20));
    const shown = await phone.collect();
    await stage.file(RECORD);
    const again = await phone.collect();
    expect(again.pop().data.kind).toBe('summary');
    expect(again).toEqual(shown);
  });

  it('gets the same messages from simultaneous calls', async () => {
    const phone = await collector();
    await stage.file(...deals(15));
    const [first, ...others] = await Promise.all(times(4, phone.collect));
    expect(first).toHaveLength(15);
    expect(others).toEqual([first, first, first]);
  });

  it('acknowledges only the wording of a summary that it showed', async () => {
    const phone = await collector();
    await stage.file(...deals(23));
    const shown = await phone.collect();
    await stage.file({});
    await phone.collect();
    await phone.acknowledge(shown);
    await phone.acknowledge(shown);
    expect(await phone.collect()).toMatchObject([
      {
        id: shown.at(-1).id,
        title: '4 more deals in your favorites',
        silent: true,
      },
    ]);
  });

  it("keeps ids across midnight, within the new day's cap", async () => {
    const phone = await collector();
    stage.at('08-12 23:55');
    await stage.file(...deals(22));
    const shown = await phone.collect();
    stage.wait(15);
    expect(idsOf(await phone.receive())).toEqual(idsOf(shown));
    await stage.file({});
    expect(await phone.receive()).toMatchObject([
      { title: '1 more deal in your favorites' },
    ]);
  });

  it("cannot acknowledge another device's messages", async () => {
    const [phone, other] = [await collector(), await collector()];
    await stage.file({});
    await phone.acknowledge([...(await other.collect()), { receipt: 'junk' }]);
    expect(await other.collect()).toHaveLength(1);
  });

  it('is sent what waits as soon as it has an address', async () => {
    const phone = await collector();
    await stage.file({});
    await stage.deliver();
    await phone.change({ pushToken: 'granted' });
    expect(await phone.collect()).toEqual([]);
    await stage.deliver();
    expect(stage.relay.messages).toMatchObject([{ token: 'granted' }]);
  });

  it('costs one prepared statement when nothing is due', async () => {
    const phone = await collector();
    const { pool, sequelize } = stage.context.db;
    const spies = [vi.spyOn(pool, 'query'), vi.spyOn(sequelize, 'query')];
    expect(await phone.collect()).toEqual([]);
    expect(spies.flatMap(spy => spy.mock.calls)).toMatchObject([
      [{ name: expect.any(String) }],
    ]);
  });
});
