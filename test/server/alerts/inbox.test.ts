import { describe, expect, it } from 'vitest';
import { createAlerts } from '../../../server/src/services/alerts/createAlerts.ts';
import { pruneAlerts } from '../../../server/src/services/alerts/pruneAlerts.ts';
import { complexId, deals, HOME, RECORD, useStage } from './stage.ts';

const stage = useStage();

describe('making alerts', () => {
  it.each([
    [true, true, ['newDeal', 'record']],
    [false, true, ['record']],
    [true, false, ['newDeal', 'newDeal']],
    [false, false, []],
  ])(
    'with new deals %s and records %s gives %j',
    async (notifyNewDeal, notifyRecord, kinds) => {
      const phone = await stage.phone({ notifyNewDeal, notifyRecord });
      await stage.file(RECORD, {});
      expect((await phone.inbox()).map(({ kind }) => kind)).toEqual(kinds);
    },
  );

  it('passes over other complexes, other bands and muted favorites', async () => {
    const phone = await stage.phone();
    await phone.follow(HOME, { sizeBands: ['le60'] });
    await phone.follow(complexId(1), { alertsOn: false });
    const [dealId] = await stage.file(
      { area: 60 },
      { area: 60.01 },
      { complex: complexId(1) },
      { complex: complexId(2) },
    );
    expect(await phone.inbox()).toMatchObject([
      { dealId, complexId: HOME, status: 'queued', sentAt: null, read: false },
    ]);
  });

  it('never alerts a device to one deal twice', async () => {
    const phone = await stage.phone();
    const ids = await stage.file({});
    await phone.receive();
    const { pool } = stage.context.db;
    await expect(
      createAlerts(pool, ids.map(Number), stage.now()),
    ).rejects.toThrow('duplicate key');
    expect(await phone.receive()).toEqual([]);
  });
});

describe('the inbox', () => {
  it('pages newest first, undisturbed by new alerts', async () => {
    const phone = await stage.phone();
    const ids = await stage.file(...deals(40));
    stage.wait(1);
    ids.push(...(await stage.file(...deals(60))));
    const { body: first } = await phone.call('get', '/alerts');
    await stage.file({});
    const { body: second } = await phone.call(
      'get',
      `/alerts?cursor=${first.nextCursor}`,
    );
    expect([...first.alerts, ...second.alerts].map(a => a.deal.id)).toEqual(
      ids.reverse(),
    );
    expect(second).toMatchObject({ nextCursor: null, unreadCount: 101 });
  });

  it("marks one alert read, or all, but never another device's", async () => {
    const [phone, other] = [await stage.phone(), await stage.phone()];
    await stage.file({}, {});
    const marks = async who => (await who.inbox()).map(({ read }) => read);
    const [[own], [foreign]] = [await phone.inbox(), await other.inbox()];
    for (const { id } of [own, own, foreign]) {
      await phone.call('post', `/alerts/${id}/read`).expect(204);
    }
    expect(await marks(phone)).toEqual([true, false]);
    expect((await phone.call('get', '/alerts')).body.unreadCount).toBe(1);
    await phone.call('post', '/alerts/read').expect(204);
    expect(await marks(phone)).toEqual([true, true]);
    expect(await marks(other)).toEqual([false, false]);
  });

  it('keeps alerts for a year', async () => {
    const phone = await stage.phone();
    await stage.file({}, {});
    stage.at('08-13 05:00');
    const [dealId] = await stage.file({});
    stage.at('08-12 23:59', 2027);
    expect(await pruneAlerts(stage.context)).toBe(0);
    stage.wait(1);
    expect(await pruneAlerts(stage.context)).toBe(2);
    expect(await phone.inbox()).toMatchObject([{ dealId }]);
  });
});
