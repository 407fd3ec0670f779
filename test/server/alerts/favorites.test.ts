import { favoriteSchema, SIZE_BANDS } from '@jipkkachi/core';
import { describe, expect, it } from 'vitest';
import { complexId, HOME, times, useStage } from './stage.ts';

const stage = useStage();

describe('favorites', () => {
  it('are listed newest first, and keep their place when changed', async () => {
    const phone = await stage.phone();
    stage.wait(1);
    const { body } = await phone.follow(complexId(1)).expect(200);
    expect(favoriteSchema.parse(body)).toMatchObject({
      deviceId: phone.id,
      complexId: complexId(1),
      alertsOn: true,
      sizeBands: SIZE_BANDS,
      lastDeal: null,
      todayDeals: [],
    });
    stage.wait(1);
    await phone.follow(HOME, {
      alertsOn: false,
      sizeBands: ['gt135', 'le60', 'le60'],
    });
    expect(await phone.favorites()).toMatchObject([
      { complexId: complexId(1) },
      { complexId: HOME, alertsOn: false, sizeBands: ['le60', 'gt135'] },
    ]);
  });

  it('can be removed twice, from one device only', async () => {
    const [phone, other] = [await stage.phone(), await stage.phone()];
    await phone.call('delete', `/favorites/${HOME}`).expect(204);
    await phone.call('delete', `/favorites/${HOME}`).expect(204);
    expect(await phone.favorites()).toEqual([]);
    expect(await other.favorites()).toHaveLength(1);
  });

  it("show the last live deal, and today's, in their bands", async () => {
    const phone = await stage.phone();
    await phone.follow(HOME, { sizeBands: ['le60', '60to85'] });
    await stage.file({ price: 99_000 });
    stage.at('08-13 05:00');
    const [small, middle, , cancelled] = await stage.file(
      { price: 70_000, area: 59.9 },
      { price: 90_000 },
      { price: 150_000, area: 114.5 },
      { price: 95_000 },
    );
    await stage.amend(cancelled, 'cancelled = true');
    expect(await phone.favorites()).toMatchObject([
      { lastDeal: { id: middle }, todayDeals: [{ id: middle }, { id: small }] },
    ]);
    stage.at('08-14 00:00');
    expect(await phone.favorites()).toMatchObject([
      { lastDeal: { id: middle }, todayDeals: [] },
    ]);
  });

  it('stop at 50, also under simultaneous requests', async () => {
    const phone = await stage.phone();
    const replies = await Promise.all(
      times(59, n => phone.follow(complexId(n + 1))),
    );
    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused.map(({ status, body }) => [status, body])).toEqual(
      times(10, () => [409, { message: 'Favorites full (50)' }]),
    );
    const list = await phone.call('get', '/favorites');
    expect(list.body.favorites).toHaveLength(50);
    expect(list.headers['content-encoding']).toBe('gzip');

    await phone.follow(HOME, { alertsOn: false }).expect(200);
    await phone.call('delete', `/favorites/${HOME}`);
    const rivals = await Promise.all(
      times(5, n => phone.follow(complexId(60 + n))),
    );
    expect(rivals.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
